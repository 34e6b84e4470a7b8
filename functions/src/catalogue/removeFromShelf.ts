import { catalogueOperations, shelfItemId } from '@bahane/domain';
import { operation } from '../runtime';
import { shelfItems } from './collections';

export const removeFromShelf = operation(
  catalogueOperations.removeFromShelf,
  async ({ db }, caller, { coffeeId }) => {
    await shelfItems(db).doc(shelfItemId(caller.id, coffeeId)).delete();
  },
);
