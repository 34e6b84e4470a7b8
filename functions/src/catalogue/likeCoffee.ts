import { catalogueOperations } from '@bahane/domain';
import { operation } from '../runtime';
import { changeShelf } from './changeShelf';
import { readApprovedCoffee } from './readCoffee';

export const likeCoffee = operation(
  catalogueOperations.likeCoffee,
  async (backend, caller, { coffeeId, liked }) => {
    if (liked) await readApprovedCoffee(backend.db, coffeeId);
    await changeShelf(backend, caller, coffeeId, (_, now) =>
      liked ? { liked, touchedAt: now } : { liked },
    );
  },
);
