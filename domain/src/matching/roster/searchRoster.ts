import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { isRecentlyActive, type RosterListing } from './listing';
import { ranksFor, type MemberRanking } from './ranking';
import { standingListings, type RosterEdit, type RosterSheet } from './sheets';

const SHEETS_PER_SEARCH = 200;
const MAX_SHEETS_PER_TRIP = 16;

/** A city's members who may be shown: packed on sheets by taste, with the latest edits on top. */
export interface Roster {
  sheets: RosterSheet[];
  /** Oldest first. */
  edits: RosterEdit[];
  /** The listings on each of these sheets. */
  read(sheetIds: string[]): Promise<RosterListing[][]>;
}

export interface MemberSearch {
  ranking: MemberRanking;
  limit: number;
  leaveOut?: Iterable<string>;
  /** The sheets on which this same search has already found nobody. */
  cursor?: string[];
}

interface Searcher {
  viewerId: string;
  now: number;
  sheetBudget?: number;
}

/**
 * The best members, exactly. Sheets are read in the order of the best rank that they could hold,
 * and a member is certain once no unread sheet could hold a better one.
 */
export async function searchRoster(
  roster: Roster,
  { ranking, limit, leaveOut, cursor = [] }: MemberSearch,
  { viewerId, now, sheetBudget = SHEETS_PER_SEARCH }: Searcher,
): Promise<{ ids: string[]; cursor: string[] }> {
  const ranks = ranksFor(viewerId, ranking, now);
  const unwanted = new Set(leaveOut).add(viewerId);
  const candidatesIn = (listings: RosterListing[]) =>
    listings
      .filter((listing) => !unwanted.has(listing.id) && isRecentlyActive(listing, now))
      .map((listing) => ({ id: listing.id, rank: ranks.of(listing) }))
      .filter(({ rank }) => rank < Infinity);

  const barren = new Set(cursor);
  const prospects = roster.sheets
    .map(({ id, groups }) => ({ id, rank: Math.min(...groups.map(ranks.bestIn)) }))
    .filter(({ id, rank }) => rank < Infinity && !barren.has(id));
  const unread = sortBy(prospects, ['rank']);
  const isCurrent = notEditedBy(roster.edits);
  let best = candidatesIn(standingListings(roster.edits));

  for (let tripSize = 2; ; tripSize = Math.min(2 * tripSize, MAX_SHEETS_PER_TRIP)) {
    best = best.sort((a, b) => a.rank - b.rank).slice(0, limit);
    const horizon = unread[0]?.rank ?? Infinity;
    const ids = takeWhile(best, ({ rank }) => rank < horizon).map(({ id }) => id);
    if (ids.length === limit || unread.length === 0) return { ids, cursor: [] };

    const isOverBudget = prospects.length - unread.length >= sheetBudget;
    if (isOverBudget && barren.size > cursor.length) return { ids, cursor: [...barren] };

    const rankToBeat = best[limit - 1]?.rank ?? Infinity;
    const worthReading = takeWhile(unread, ({ rank }) => rank <= rankToBeat).length;
    const trip = unread.splice(0, Math.min(tripSize, worthReading)).map(({ id }) => id);
    const contents = await roster.read(trip);
    for (const [index, sheetId] of trip.entries()) {
      const found = candidatesIn(contents[index]?.filter(isCurrent) ?? []);
      if (found.length === 0) barren.add(sheetId);
      best.push(...found);
    }
  }
}

function notEditedBy(edits: RosterEdit[]) {
  const byGroup = groupBy(edits, ({ group }) => group);
  return ({ id, group }: RosterListing) => !byGroup[group]?.some((edit) => edit.id === id);
}
