import {
  freeInvitesLeft,
  INVITE_KEPT_FOR,
  matchingOperations,
  Refusal,
  scoreCompatibility,
  summaryOf,
  tiedUntil,
  type Invite,
  type Profile,
} from '@bahane/domain';
import { pick } from 'es-toolkit';
import { queueNotice } from '../notifications';
import {
  commitIfUnchanged,
  holdCaller,
  operation,
  profiles,
  purgedAt,
  type Backend,
  type Change,
} from '../runtime';
import { isUnlimited, readUsage, saveUsage } from './allowance';
import { approach } from './approach';
import { invites } from './collections';
import { makeMatch } from './makeMatch';
import { inviteNotice } from './notices';

export const sendInvite = operation(
  matchingOperations.sendInvite,
  (backend, { id }, { memberId, message }) =>
    commitIfUnchanged(backend.db, async (change) => {
      const [caller] = await Promise.all([
        holdCaller(change, id),
        change.hold(profiles(backend.db).doc(memberId)),
      ]);
      const { pair, member, relation } = await approach(backend, change, caller, memberId);
      if (relation.kind === 'matched') return { matchId: pair.matchId };

      const pending = pair.invite && (await change.read(invites(backend.db).doc(pair.invite.id)));
      if (relation.kind === 'invited') {
        return {
          matchId: null,
          ...(pending?.message !== message && { keptFirstNote: true as const }),
        };
      }
      if (pending) {
        const acceptance = {
          pair,
          invite: pending,
          sender: member,
          recipient: caller,
          reply: message,
        };
        return { matchId: makeMatch(backend, change, acceptance) };
      }

      if (caller.paused) throw new Refusal('profile-paused');
      if (tiedUntil(pair, caller.id)) throw new Refusal('member-unavailable');
      await chargeForInvite(backend, change, caller.id);

      const invite = newInvite(backend, caller, member, message);
      change.set(invites(backend.db).doc(invite.id), {
        ...invite,
        ...purgedAt(invite.createdAt + INVITE_KEPT_FOR),
      });
      pair.save({ invite: pick(invite, ['id', 'fromId', 'createdAt']) });
      queueNotice(backend, change, [memberId], inviteNotice(invite));
      return { matchId: null };
    }),
);

async function chargeForInvite(backend: Backend, change: Change, senderId: string) {
  if (await isUnlimited(backend, senderId)) return;
  const used = await readUsage(backend, change, senderId);
  if (freeInvitesLeft(used) <= 0) throw new Refusal('invite-limit');
  saveUsage(change, { ...used, invitesSent: used.invitesSent + 1 });
}

function newInvite(
  { clock, random }: Backend,
  from: Profile,
  to: Profile,
  message: string | null,
): Invite {
  return {
    id: random.id(),
    fromId: from.id,
    toId: to.id,
    from: summaryOf(from),
    to: summaryOf(to),
    score: scoreCompatibility(from, to, clock.now()).total,
    message,
    status: 'pending',
    createdAt: clock.now(),
    respondedAt: null,
    matchId: null,
  };
}
