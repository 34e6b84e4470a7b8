import { Refusal, type Brand, type Holding, type Profile, type Venue } from '@bahane/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { brands } from '../catalogue';
import { readTier } from '../membership';
import type { Backend, Change } from '../runtime';
import { venues, writeVenues } from '../spots';
import { tallyOf } from './collections';

type Page = Venue | Brand;

export async function readListedPage(
  db: Firestore,
  { kind, id }: Holding,
): Promise<Page | undefined> {
  const page = (await (kind === 'venue' ? venues(db) : brands(db)).doc(id).get()).data();
  return page?.status === 'approved' ? page : undefined;
}

export async function requireBusiness(backend: Backend, caller: Profile): Promise<void> {
  if ((await readTier(backend, caller.id)) !== 'business') throw new Refusal('needs-business');
}

export function requireOwned<Owned extends Page>(page: Owned | undefined, caller: Profile): Owned {
  if (page?.status !== 'approved') throw new Refusal('not-found');
  if (page.ownerId !== caller.id) throw new Refusal('forbidden');
  return page;
}

/** Those of the holdings that the member owns stay listed, with no owner and no badge. */
export async function release(
  change: Change,
  memberId: string,
  holdings: Holding[],
): Promise<void> {
  const { db } = change;
  const freed: Venue[] = [];
  for (const { kind, id } of holdings) {
    const venue = kind === 'venue' ? await change.read(venues(db).doc(id)) : undefined;
    const brand = kind === 'brand' ? await change.read(brands(db).doc(id)) : undefined;
    if ((venue ?? brand)?.ownerId !== memberId) continue;
    if (venue) freed.push({ ...venue, ownerId: null, featuredUntil: null });
    else change.update(brands(db).doc(id), { ownerId: null });
    change.delete(tallyOf(db, { kind, id }));
  }
  if (freed.length > 0) await writeVenues(change, freed);
}
