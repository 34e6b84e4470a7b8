import type {
  Invite,
  Match,
  MemberPair,
  RosterEdit,
  RosterListing,
  RosterSheet,
  Usage,
} from '@bahane/domain';
import { collection, type Purgeable } from '../runtime';
import type { Packed } from './roster/packed';

export const invites = collection<Invite & Purgeable>('invites');
export const matches = collection<Match>('matches');
export const usage = collection<Usage>('usage');

/** One per member who waits for a newcomer to their city. */
export const newcomerWatches = collection<{ cityId: string }>('newcomerWatches');

/** One per two members, and the lock on all that happens between them. */
export const pairs = collection<MemberPair & { lapsesAt: number; revision: number }>('pairs');

/** One per member: whom their pairs keep out of their deck, and until when. */
export const ties = collection<{ until: Record<string, number> }>('ties');

/** One per member: whom they skipped and, at the same index, until when. Oldest first. */
export const skips = collection<{ memberIds: string[]; until: number[] }>('skips');

/** One per city: the table of contents of its sheets. */
export const rosters = collection<{ sheets: Packed<RosterSheet[]> }>('rosters');
export const rosterSheets = collection<{ listings: Packed<RosterListing[]> }>('rosterSheets');

/** One per city and lot: the edits that are not on a sheet yet, oldest first. */
export const rosterLogs = collection<RosterLog>('rosterLogs');

export interface RosterLog {
  cityId: string;
  /** Firestore's `arrayUnion` would drop an edit that equals an earlier one, hence the nonce. */
  entries: { nonce: string; edit: RosterEdit }[];
}
