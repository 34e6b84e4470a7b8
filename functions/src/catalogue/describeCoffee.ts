import type { CoffeeFields } from '@bahane/domain';
import type { Change } from '../runtime';
import { readOrigins } from './readCoffee';
import { ensureBrand } from './saveBrand';

/** Turns a form's fields into a coffee's. A roaster that is new becomes a Brand of the same status. */
export async function describeCoffee(
  change: Change,
  { name, brandName, originIds, process, notes }: CoffeeFields,
  status: 'pending' | 'approved',
  now: number,
) {
  const brand = brandName
    ? await ensureBrand(change, { name: brandName, type: 'roaster', status, createdAt: now })
    : null;
  return { name, brand, origins: await readOrigins(change, originIds), process, notes, status };
}
