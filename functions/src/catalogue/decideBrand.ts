import type { BrandFields, BrandSummary } from '@bahane/domain';
import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { commitIfUnchanged, pagesOf, readAll, type Backend, type Change } from '../runtime';
import { brands, coffees } from './collections';
import { pendingCoffees, pendingSuggestionsOf, type Decision, type Verdict } from './pending';
import { ensureBrand } from './saveBrand';
import { saveCoffee } from './saveCoffee';

async function rebrandCoffees(
  change: Change,
  list: { id: string }[],
  brand: BrandSummary | null,
): Promise<void> {
  const current = await Promise.all(list.map(({ id }) => change.read(coffees(change.db).doc(id))));
  for (const coffee of current) if (coffee) await saveCoffee(change, { ...coffee, brand });
}

export async function rebrandAllCoffees(
  db: Firestore,
  brandId: string,
  brand: BrandSummary | null,
): Promise<void> {
  for await (const page of pagesOf(coffees(db).where('brand.id', '==', brandId))) {
    await commitIfUnchanged(db, (change) => rebrandCoffees(change, page, brand));
  }
}

/**
 * Null when the brand no longer waits. Its coffees wait on: under the corrected name, which may be
 * that of a known brand, or without a roaster after a rejection.
 */
export async function decideBrand(
  { db }: Backend,
  change: Change,
  brandId: string,
  verdict: Verdict<BrandFields>,
): Promise<Decision | null> {
  const ref = brands(db).doc(brandId);
  const pending = await change.read(ref);
  if (pending?.status !== 'pending') return null;

  const brand =
    verdict.status === 'approved'
      ? await ensureBrand(change, { ...pending, ...verdict.corrections, status: 'approved' })
      : null;
  if (!brand) change.update(ref, { status: 'rejected' });
  else if (brand.id !== brandId) change.delete(ref);

  const waiting = await readAll(pendingCoffees(db).where('brand.id', '==', brandId));
  await rebrandCoffees(change, waiting, brand);
  const suggested = await Promise.all(
    waiting.map(({ id }) => readAll(pendingSuggestionsOf(db, id))),
  );
  const { id, name } = brand ?? pending;
  return { id, name, authorIds: uniq(suggested.flat().map(({ authorId }) => authorId)) };
}
