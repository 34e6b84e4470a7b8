import type { MemberSummary } from '../account';
import { DAY, publicText } from '../kernel';

export const INVITE_LIFETIME = 7 * DAY;
export const DECLINE_COOLDOWN = 30 * DAY;
/** How long an invite stays in its sender's list. */
export const INVITE_KEPT_FOR = 30 * DAY;
/** One more than a badge can show. Scrolling brings the rest. */
export const INVITES_AT_FIRST = 100;
export const INVITE_MESSAGE_MAX_LENGTH = 140;

export const inviteMessageSchema = publicText({ max: INVITE_MESSAGE_MAX_LENGTH });

/** The sender can read an invite, so a declined one and an expired one are both just `closed`. */
export type InviteStatus = 'pending' | 'accepted' | 'closed';

/** `invites/{id}`: its two members read it, and only the server writes it. */
export interface Invite {
  id: string;
  fromId: string;
  toId: string;
  from: MemberSummary;
  to: MemberSummary;
  /** Their compatibility when it was sent. */
  score: number;
  message: string | null;
  status: InviteStatus;
  createdAt: number;
  /** Both are set when it is accepted, and never otherwise. */
  respondedAt: number | null;
  matchId: string | null;
}

export function inviteExpiresAt({ createdAt }: Pick<Invite, 'createdAt'>): number {
  return createdAt + INVITE_LIFETIME;
}

export function inviteStatusAt(invite: Invite, now: number): InviteStatus {
  return invite.status === 'pending' && now >= inviteExpiresAt(invite) ? 'closed' : invite.status;
}
