import { businessOperations, Refusal } from '@bahane/domain';
import { brands, idOfNames, rebrandAllCoffees, saveBrand } from '../catalogue';
import { commitIfUnchanged, operation } from '../runtime';
import { requireBusiness, requireOwned } from './ownership';

export const editBrand = operation(
  businessOperations.editBrand,
  async (backend, caller, { brandId, name, type }) => {
    const { db } = backend;
    await requireBusiness(backend, caller);
    await commitIfUnchanged(db, async (change) => {
      const brand = requireOwned(await change.read(brands(db).doc(brandId)), caller);
      // A brand is known by its name, so another name would be another brand.
      if (idOfNames(name) !== brandId) throw new Refusal('brand-renamed');
      saveBrand(change, { ...brand, name, type });
    });
    await rebrandAllCoffees(db, brandId, { id: brandId, name });
  },
);
