import { businessOperations, Refusal } from '@bahane/domain';
import { brands, coffees, saveCoffee } from '../catalogue';
import { commitIfUnchanged, operation } from '../runtime';
import { requireBusiness, requireOwned } from './ownership';

export const removeBrandCoffee = operation(
  businessOperations.removeBrandCoffee,
  async (backend, caller, { brandId, coffeeId }) => {
    const { db } = backend;
    await requireBusiness(backend, caller);
    await commitIfUnchanged(db, async (change) => {
      requireOwned(await change.hold(brands(db).doc(brandId)), caller);
      const coffee = await change.read(coffees(db).doc(coffeeId));
      if (!coffee || coffee.status === 'pending') throw new Refusal('not-found');
      if (coffee.brand?.id !== brandId) throw new Refusal('forbidden');
      await saveCoffee(change, { ...coffee, status: 'rejected' });
    });
  },
);
