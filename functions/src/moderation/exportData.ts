import { moderationOperations, Refusal } from '@bahane/domain';
import { operation } from '../runtime';

export const exportData = operation(moderationOperations.exportData, async (backend, { id }) => {
  // A token outlives a deleted account.
  const { users } = await backend.auth.getUsers([{ uid: id }]);
  if (users.length === 0) throw new Refusal('signed-out');

  const shares = await Promise.all(
    backend.steps.flatMap((steps) => steps.exportData?.(backend, id) ?? []),
  );
  return {
    exportedAt: backend.clock.now(),
    ...Object.fromEntries(shares.flatMap((share) => Object.entries(share))),
  };
});
