import { matchingOperations } from '@bahane/domain';
import { operation } from '../runtime';
import { newcomerWatches } from './collections';

export const setNewcomerNotice = operation(
  matchingOperations.setNewcomerNotice,
  async ({ db }, { id, cityId }, { wanted }) => {
    const watch = newcomerWatches(db).doc(id);
    await (wanted ? watch.set({ cityId }) : watch.delete());
  },
);
