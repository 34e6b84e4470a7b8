import { businessOperations, printGtin, Refusal } from '@bahane/domain';
import { difference } from 'es-toolkit';
import { brands, coffees, describeCoffee, readCoffeeByGtin, saveCoffee } from '../catalogue';
import { commitIfUnchanged, operation, type Change } from '../runtime';
import { requireBusiness, requireOwned } from './ownership';

async function requireUnused(change: Change, gtin: string): Promise<void> {
  const holder = await readCoffeeByGtin(change, gtin);
  const barcode = printGtin(gtin);
  if (holder?.status === 'pending') throw new Refusal('barcode-suggested', { barcode });
  if (holder) throw new Refusal('barcode-taken', { barcode, coffee: holder.name });
}

export const saveBrandCoffee = operation(
  businessOperations.saveBrandCoffee,
  async (backend, caller, { brandId, coffeeId, gtins, ...fields }) => {
    const { db, clock } = backend;
    await requireBusiness(backend, caller);
    await commitIfUnchanged(db, async (change) => {
      const brand = requireOwned(await change.hold(brands(db).doc(brandId)), caller);
      const before = await change.read(coffees(db).doc(coffeeId));
      if (before && before.brand?.id !== brandId) throw new Refusal('forbidden');
      // An edit neither approves a suggestion nor undoes a moderator's removal.
      if (before && before.status !== 'approved') throw new Refusal('not-found');
      for (const gtin of difference(gtins, before?.gtins ?? [])) await requireUnused(change, gtin);

      const createdAt = before?.createdAt ?? clock.now();
      const branded = { ...fields, brandName: brand.name };
      const described = await describeCoffee(change, branded, 'approved', createdAt);
      await saveCoffee(change, { id: coffeeId, gtins, createdAt, ...described });
    });
  },
);
