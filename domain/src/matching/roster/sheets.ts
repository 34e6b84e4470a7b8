import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { isRecentlyActive, type RosterListing } from './listing';

/** About 60 KB once compressed. */
const SHEET_CAPACITY = 1500;
const GROUP_DIGITS = 5;

type Place = Pick<RosterListing, 'group' | 'id'>;

/** A member's new listing or, with only its place, the removal of one. */
export type RosterEdit = RosterListing | Place;

/** One line of a city's table of contents. */
export interface RosterSheet {
  /** A rewritten sheet gets a new id, so one id always means the same listings. */
  id: string;
  /** The sheet holds the places from this one up to the next sheet's. */
  from: string;
  groups: number[];
}

const keyOf = ({ group, id }: Place) => `${String(group).padStart(GROUP_DIGITS, '0')} ${id}`;

const isRosterListing = (edit: RosterEdit): edit is RosterListing => 'lastActiveAt' in edit;

/** The listings that stand once each edit has replaced whatever came before it in its place. */
export function standingListings(edits: RosterEdit[]): RosterListing[] {
  return [...new Map(edits.map((edit) => [keyOf(edit), edit])).values()].filter(isRosterListing);
}

/** Sorts edits by the sheet that they belong on. A city's first edits have none yet. */
export function editsBySheet<Entry extends { edit: RosterEdit }>(
  sheets: RosterSheet[],
  logged: Entry[],
) {
  const indexOf = (key: string) => Math.max(0, sheets.filter(({ from }) => from <= key).length - 1);
  const byIndex = groupBy(logged, ({ edit }) => indexOf(keyOf(edit)));
  return Object.entries(byIndex).map(([index, entries]) => ({
    sheet: sheets[Number(index)],
    entries,
  }));
}

/** What a sheet becomes: none if it is now empty, several if it has outgrown one. */
export function rewriteSheet(lines: RosterEdit[], now: number, capacity = SHEET_CAPACITY) {
  const active = standingListings(lines).filter((listing) => isRecentlyActive(listing, now));
  if (active.length === 0) return [];
  const evenSize = Math.ceil(active.length / Math.ceil(active.length / capacity));
  return chunk(sortBy(active, [keyOf]), evenSize).map((listings) => ({
    from: listings.slice(0, 1).map(keyOf).join(),
    groups: uniq(listings.map(({ group }) => group)),
    listings,
  }));
}
