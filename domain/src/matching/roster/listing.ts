import {
  BREW_METHODS,
  isShownToStrangers,
  TASTE_NOTES,
  type Profile,
  type Taste,
} from '../../account';
import { DAY } from '../../kernel';
import { scatter } from './scatter';

export const INACTIVE_AFTER = 30 * DAY;

/** Each member falls in one lot for good. Lots spread a city's writes, and split a crowded taste. */
export const ROSTER_LOTS = 16;

/** All that ranking and filtering need to know of a member. It never leaves the server. */
export interface RosterListing extends Pick<
  Profile,
  'id' | 'mood' | 'moodSetAt' | 'cell' | 'lastActiveAt'
> {
  /** Barista or not, taste signature and lot, as one number that sorts in that order. */
  group: number;
}

const TRAITS = [...TASTE_NOTES, ...BREW_METHODS];
const FIRST_BARISTA_GROUP = 2 ** TRAITS.length * ROSTER_LOTS;
const bitOf = (trait: (typeof TRAITS)[number]) => 1 << TRAITS.indexOf(trait);

/** Methods take the high bits: they weigh most, so tastes that score alike sort together. */
function signatureOf({ methods, tasteNotes }: Taste): number {
  return [...methods, ...tasteNotes].reduce((bits, trait) => bits | bitOf(trait), 0);
}

export function tasteOfSignature(signature: number): Taste {
  return {
    methods: BREW_METHODS.filter((method) => signature & bitOf(method)),
    tasteNotes: TASTE_NOTES.filter((note) => signature & bitOf(note)),
  };
}

export const isBaristaGroup = (group: number) => group >= FIRST_BARISTA_GROUP;
export const signatureIn = (group: number) =>
  Math.floor((group % FIRST_BARISTA_GROUP) / ROSTER_LOTS);
export const lotIn = (group: number) => group % ROSTER_LOTS;

/** Null for a member whom strangers may not see. */
export function rosterListingOf(profile: Profile): RosterListing | null {
  if (!isShownToStrangers(profile)) return null;
  const { id, isBarista, mood, moodSetAt, cell, lastActiveAt } = profile;
  const lot = Math.floor(scatter(id) * ROSTER_LOTS);
  const group = (isBarista ? FIRST_BARISTA_GROUP : 0) + signatureOf(profile) * ROSTER_LOTS + lot;
  return { id, group, mood, moodSetAt, cell, lastActiveAt };
}

export function isRecentlyActive({ lastActiveAt }: Pick<Profile, 'lastActiveAt'>, now: number) {
  return now - lastActiveAt < INACTIVE_AFTER;
}
