import { MAX_BLOCKED_MEMBERS, Refusal, safetyOperations } from '@bahane/domain';
import { union } from 'es-toolkit';
import { commitIfUnchanged, operation, profiles } from '../runtime';
import { editSeparations, readBlockList } from './blocks';
import { blockLists } from './collections';

export const blockMember = operation(
  safetyOperations.blockMember,
  (backend, { id: blockerId }, { memberId: blockedId, knownAs }) =>
    commitIfUnchanged(backend.db, async (change) => {
      const { db, clock, steps } = backend;
      const [earlier, other] = await Promise.all([
        readBlockList(change, blockerId),
        change.read(profiles(db).doc(blockedId)),
      ]);
      if (blockedId === blockerId) throw new Refusal('forbidden');
      if (!other || other.status === 'deleted') throw new Refusal('not-found');
      if (earlier.some(({ id }) => id === blockedId)) return { members: earlier };
      if (earlier.length >= MAX_BLOCKED_MEMBERS) throw new Refusal('too-many-blocks');

      const members = [{ id: blockedId, displayName: knownAs, blockedAt: clock.now() }, ...earlier];
      change.set(blockLists(db).doc(blockerId), { members });
      await Promise.all([
        editSeparations(change, blockerId, (ids) => union(ids, [blockedId])),
        editSeparations(change, blockedId, (ids) => union(ids, [blockerId])),
      ]);
      for (const { blocked } of steps) await blocked?.(backend, change, { blockerId, blockedId });
      return { members };
    }),
);
