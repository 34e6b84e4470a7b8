import {
  scoreCompatibility,
  summaryOf,
  type Invite,
  type Match,
  type Profile,
} from '@bahane/domain';
import { queueNotice } from '../notifications';
import type { Backend, Change } from '../runtime';
import { invites, matches } from './collections';
import { matchNotice } from './notices';
import type { LockedPair } from './pair';

interface Acceptance {
  pair: LockedPair;
  invite: Invite;
  sender: Profile;
  recipient: Profile;
  /** What the recipient wrote, when they accepted by inviting back. */
  reply?: string | null;
}

/** Accepts an invite, and returns the id of the Match. */
export function makeMatch(backend: Backend, change: Change, acceptance: Acceptance): string {
  const { pair, invite, sender, recipient, reply } = acceptance;
  const notes = [...noteBy(sender, invite.message), ...noteBy(recipient, reply)];
  const matchId = openMatch(backend, change, pair, [sender, recipient], notes);
  const respondedAt = backend.clock.now();
  change.update(invites(backend.db).doc(invite.id), { status: 'accepted', respondedAt, matchId });
  queueNotice(backend, change, [sender.id], matchNotice(matchId, recipient));
  return matchId;
}

export function openMatch(
  { db, clock, random }: Backend,
  change: Change,
  pair: LockedPair,
  [a, b]: [Profile, Profile],
  notes: Match['notes'],
): string {
  const id = random.id();
  change.set(matches(db).doc(id), {
    id,
    memberIds: pair.memberIds,
    members: { [a.id]: summaryOf(a), [b.id]: summaryOf(b) },
    listedFor: pair.memberIds,
    status: 'active',
    chatChannelId: id,
    score: scoreCompatibility(a, b, clock.now()),
    notes,
    createdAt: clock.now(),
  });
  pair.save({ invite: null, matchId: id, cooldowns: [] });
  return id;
}

function noteBy(author: Profile, text: string | null | undefined): Match['notes'] {
  return text ? [{ authorId: author.id, text }] : [];
}
