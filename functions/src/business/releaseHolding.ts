import { businessOperations } from '@bahane/domain';
import { commitIfUnchanged, operation } from '../runtime';
import { claimOf } from './collections';
import { release } from './ownership';

export const releaseHolding = operation(
  businessOperations.releaseHolding,
  (backend, caller, holding) =>
    commitIfUnchanged(backend.db, async (change) => {
      const claim = claimOf(backend, holding, caller.id);
      if (await change.read(claim)) change.delete(claim);
      await release(change, caller.id, [holding]);
    }),
);
