import { inviteExpiresAt, type Invite } from './invite';

/** What stands between two members. No client reads it. */
export interface MemberPair {
  memberIds: [string, string];
  /** The one invite that may be pending between them. */
  invite: Pick<Invite, 'id' | 'fromId' | 'createdAt'> | null;
  matchId: string | null;
  /** Who was declined or unmatched, and so cannot invite the other for a while. */
  cooldowns: { memberId: string; until: number }[];
}

/** The pair without whatever has run out by `now`. */
export function pairAt(pair: MemberPair, now: number): MemberPair {
  return {
    ...pair,
    invite: pair.invite && now < inviteExpiresAt(pair.invite) ? pair.invite : null,
    cooldowns: pair.cooldowns.filter(({ until }) => now < until),
  };
}

/** Until when this member cannot invite the other, who stays out of their deck. Null if they can. */
export function tiedUntil({ invite, matchId, cooldowns }: MemberPair, memberId: string) {
  if (matchId) return Infinity;
  if (invite?.fromId === memberId) return inviteExpiresAt(invite);
  return cooldowns.find((cooldown) => cooldown.memberId === memberId)?.until ?? null;
}

/** When something between the two next runs out. */
export function nextLapseOf({ invite, cooldowns }: MemberPair): number {
  return Math.min(
    invite ? inviteExpiresAt(invite) : Infinity,
    ...cooldowns.map(({ until }) => until),
  );
}

/** Where a member stands with a card's owner. */
export type Relation =
  | { kind: 'stranger' }
  | { kind: 'invited' }
  | { kind: 'invitedYou'; inviteId: string }
  | { kind: 'matched'; matchId: string };

export function relationIn({ invite, matchId }: MemberPair, memberId: string): Relation {
  if (matchId) return { kind: 'matched', matchId };
  if (!invite) return { kind: 'stranger' };
  return invite.fromId === memberId
    ? { kind: 'invited' }
    : { kind: 'invitedYou', inviteId: invite.id };
}
