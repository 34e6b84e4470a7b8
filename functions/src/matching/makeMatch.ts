import { scoreCompatibility, summaryOf, type Invite, type Match, type Profile } from '@bahane/domain';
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

export function makeMatch(backend: Backend, change: Change, acceptance: Acceptance): string {
  const { db, clock, random } = backend;
  const { pair, invite, sender, recipient, reply } = acceptance;
  const matchId = random.id();
  const now = clock.now();
  change.set(matches(db).doc(matchId), {
    id: matchId,
    memberIds: pair.memberIds,
    members: { [sender.id]: summaryOf(sender), [recipient.id]: summaryOf(recipient) },
    listedFor: pair.memberIds,
    status: 'active',
    chatChannelId: matchId,
    score: scoreCompatibility(sender, recipient, now),
    notes: [...noteBy(sender, invite.message), ...noteBy(recipient, reply)],
    createdAt: now,
  });
  change.update(invites(db).doc(invite.id), { status: 'accepted', respondedAt: now, matchId });
  pair.save({ invite: null, matchId, cooldowns: [] });
  queueNotice(backend, change, [sender.id], matchNotice(matchId, recipient));
  return matchId;
}

function noteBy(author: Profile, text: string | null | undefined): Match['notes'] {
  return text ? [{ authorId: author.id, text }] : [];
}
