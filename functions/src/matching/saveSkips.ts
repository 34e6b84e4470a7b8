import { matchingOperations, SKIP_LIFETIME } from '@bahane/domain';
import { commitIfUnchanged, operation } from '../runtime';
import { editSkips } from './skipList';

export const saveSkips = operation(
  matchingOperations.saveSkips,
  (backend, caller, { skipped, undone }) =>
    commitIfUnchanged(backend.db, (change) =>
      editSkips(backend, change, caller.id, (list) => {
        for (const memberId of skipped) list.set(memberId, backend.clock.now() + SKIP_LIFETIME);
        for (const memberId of undone) list.delete(memberId);
      }),
    ),
);
