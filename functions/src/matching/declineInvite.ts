import { DECLINE_COOLDOWN, matchingOperations } from '@bahane/domain';
import { commitIfUnchanged, operation } from '../runtime';
import { invites } from './collections';
import { lockPair } from './pair';

/** Leaves the invite exactly as expiry would. Only the pair, which no client reads, knows better. */
export const declineInvite = operation(
  matchingOperations.declineInvite,
  (backend, caller, { inviteId }) =>
    commitIfUnchanged(backend.db, async (change) => {
      const ref = invites(backend.db).doc(inviteId);
      const invite = await change.read(ref);
      if (invite?.toId !== caller.id) return;
      const pair = await lockPair(backend, change, caller.id, invite.fromId);
      if (pair.invite?.id !== inviteId) return;

      const cooldown = { memberId: invite.fromId, until: backend.clock.now() + DECLINE_COOLDOWN };
      change.update(ref, { status: 'closed' });
      pair.save({ invite: null, cooldowns: [...pair.cooldowns, cooldown] });
    }),
);
