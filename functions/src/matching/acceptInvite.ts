import { matchingOperations, Refusal } from '@bahane/domain';
import { commitIfUnchanged, holdCaller, operation, profiles } from '../runtime';
import { invites } from './collections';
import { makeMatch } from './makeMatch';
import { lockPair } from './pair';

export const acceptInvite = operation(
  matchingOperations.acceptInvite,
  (backend, caller, { inviteId }) =>
    commitIfUnchanged(backend.db, async (change) => {
      const invite = await change.read(invites(backend.db).doc(inviteId));
      if (invite?.toId !== caller.id) throw new Refusal('invite-closed');
      const [pair, sender, recipient] = await Promise.all([
        lockPair(backend, change, caller.id, invite.fromId),
        change.hold(profiles(backend.db).doc(invite.fromId)),
        holdCaller(change, caller.id),
      ]);
      if (pair.matchId) return { matchId: pair.matchId };
      if (pair.invite?.id !== inviteId || sender?.status !== 'active')
        throw new Refusal('invite-closed');
      return { matchId: makeMatch(backend, change, { pair, invite, sender, recipient }) };
    }),
);
