import { safetyOperations } from '@bahane/domain';
import { without } from 'es-toolkit';
import { commitIfUnchanged, operation } from '../runtime';
import { editSeparations, readBlockList } from './blocks';
import { blockLists } from './collections';

export const unblockMember = operation(
  safetyOperations.unblockMember,
  (backend, { id: blockerId }, { memberId: blockedId }) =>
    commitIfUnchanged(backend.db, async (change) => {
      const [earlier, theirs] = await Promise.all([
        readBlockList(change, blockerId),
        readBlockList(change, blockedId),
      ]);
      const members = earlier.filter(({ id }) => id !== blockedId);
      if (members.length === earlier.length) return { members };

      change.set(blockLists(backend.db).doc(blockerId), { members });
      const isBlockedBack = theirs.some(({ id }) => id === blockerId);
      if (isBlockedBack) return { members };

      await Promise.all([
        editSeparations(change, blockerId, (ids) => without(ids, blockedId)),
        editSeparations(change, blockedId, (ids) => without(ids, blockerId)),
      ]);
      for (const { unblocked } of backend.steps) {
        await unblocked?.(backend, change, { blockerId, blockedId });
      }
      return { members };
    }),
);
