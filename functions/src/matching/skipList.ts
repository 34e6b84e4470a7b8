import { MAX_SKIPS_KEPT } from '@bahane/domain';
import { zip } from 'es-toolkit';
import type { Backend, Change } from '../runtime';
import { skips } from './collections';

/** Until when each skipped member stays out of the deck, oldest first. */
type SkipList = Map<string, number>;

function skipsInForce(stored: { memberIds: string[]; until: number[] } | undefined, now: number) {
  return new Map(stored && zip(stored.memberIds, stored.until).filter(([, until]) => now < until));
}

export async function readSkips({ db, clock }: Backend, ownerId: string): Promise<SkipList> {
  return skipsInForce((await skips(db).doc(ownerId).get()).data(), clock.now());
}

export async function editSkips(
  { db, clock }: Backend,
  change: Change,
  ownerId: string,
  edit: (list: SkipList) => unknown,
): Promise<void> {
  const list = skipsInForce(await change.read(skips(db).doc(ownerId)), clock.now());
  edit(list);
  change.set(skips(db).doc(ownerId), {
    memberIds: [...list.keys()].slice(-MAX_SKIPS_KEPT),
    until: [...list.values()].slice(-MAX_SKIPS_KEPT),
  });
}
