import { ORIGIN_INDEX_ID, Refusal, type Coffee, type OriginSummary } from '@bahane/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Change } from '../runtime';
import { barcodes, coffees, originIndex } from './collections';

/** The approved or pending coffee that holds a code. */
export async function readCoffeeByGtin(change: Change, gtin: string): Promise<Coffee | undefined> {
  const barcode = await change.read(barcodes(change.db).doc(gtin));
  return barcode && change.read(coffees(change.db).doc(barcode.coffeeId));
}

export async function readApprovedCoffee(db: Firestore, coffeeId: string): Promise<Coffee> {
  const coffee = (await coffees(db).doc(coffeeId).get()).data();
  if (coffee?.status !== 'approved') throw new Refusal('not-found');
  return coffee;
}

export async function readOrigins(change: Change, ids: string[]): Promise<OriginSummary[]> {
  if (ids.length === 0) return [];
  const index = await change.read(originIndex(change.db).doc(ORIGIN_INDEX_ID));
  return ids.map((id) => {
    const origin = index?.origins.find((known) => known.id === id);
    if (!origin) throw new Refusal('invalid-input', { field: 'originIds' });
    return origin;
  });
}
