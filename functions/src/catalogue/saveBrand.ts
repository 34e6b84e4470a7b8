import { createHash } from 'node:crypto';
import {
  searchTermsOf,
  searchWordsOf,
  sortKeyOf,
  type Brand,
  type BrandSummary,
} from '@bahane/domain';
import type { Change } from '../runtime';
import { brands } from './collections';

const ID_LENGTH = 20;

/** One id for every spelling of some names: "Kahve Dünyası" and "KAHVE-DUNYASI" are one brand. */
export function idOfNames(...names: string[]): string {
  const spelling = names.map((name) => searchWordsOf(name).join('')).join('/');
  return createHash('sha256').update(spelling).digest('hex').slice(0, ID_LENGTH);
}

export function saveBrand(change: Change, brand: Omit<Brand, 'sortKey'>): void {
  const { id, name } = brand;
  change.set(brands(change.db).doc(id), {
    ...brand,
    sortKey: sortKeyOf(name, id),
    terms: searchTermsOf([name]),
  });
}

/** The brand of this name, created or raised to `status`. An approved one is left as it is. */
export async function ensureBrand(
  change: Change,
  wanted: Pick<Brand, 'name' | 'type' | 'createdAt'> & { status: 'pending' | 'approved' },
): Promise<BrandSummary> {
  const id = idOfNames(wanted.name);
  const known = await change.read(brands(change.db).doc(id));
  if (known && [wanted.status, 'approved'].includes(known.status)) return { id, name: known.name };
  saveBrand(change, { ...wanted, id, ownerId: null });
  return { id, name: wanted.name };
}
