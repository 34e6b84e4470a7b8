import type { MemberSummary } from '../account';
import type { Compatibility } from './score';

/** A launch reads this many conversations and this many matches. Scrolling brings the rest. */
export const CHATS_AT_FIRST = 15;

/** `matches/{id}`: its members read it, and only the server writes it. */
export interface Match {
  id: string;
  memberIds: string[];
  /** An unmatch or a block empties it, and one who deletes their account leaves it at once. */
  members: Record<string, MemberSummary>;
  /**
   * Who still has the chat: both while it is active, nobody after an unmatch or a block, and the
   * one who is left after a deletion.
   */
  listedFor: string[];
  status: 'active' | 'ended';
  /** The same as `id`, so that the rules of a channel find its Match. */
  chatChannelId: string;
  /** Their compatibility when they matched. */
  score: Compatibility;
  /** What was written on the invites that led here. */
  notes: { authorId: string; text: string }[];
  createdAt: number;
}

/** Null when the other member has deleted their account. */
export function partnerIn(
  { members }: Pick<Match, 'members'>,
  memberId: string,
): MemberSummary | null {
  return Object.values(members).find(({ id }) => id !== memberId) ?? null;
}
