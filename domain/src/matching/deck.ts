import { DAY } from '../kernel';
import type { MemberCard } from './card';

export const DECK_PAGE_SIZE = 10;
/** A Free member's top card and the three that wait behind it. */
export const FREE_HAND_SIZE = 4;
/** A deal costs about the same for one card as for two, so the hand is refilled when this few are left. */
export const FREE_REFILL_AT = 2;
/** With no daily limit, the next page is fetched once this few cards are left. */
export const DECK_REFILL_AT = 5;

export const SKIP_LIFETIME = 14 * DAY;
/** Past this many, the oldest skips are forgotten early. */
export const MAX_SKIPS_KEPT = 5000;
export const MAX_SWIPES_PER_CALL = 100;
/** Skips wait on the phone until there are this many, or the member leaves the app. */
export const SKIPS_PER_SAVE = 10;

/** Why no more cards will come. */
export type DeckEnd = 'limit' | 'filters' | 'nobody' | 'paused';

export interface Deal {
  /** Best first. */
  cards: MemberCard[];
  /** How many cards a Free member can still get today after these. Null without a limit. */
  reserve: number | null;
  /** Null while more may follow. */
  end: DeckEnd | null;
  /** Not empty when the search stopped at its read budget: send it back to go on from there. */
  cursor: string[];
}
