import { tierOf, type Tier } from '@bahane/domain';
import type { Backend } from '../runtime';
import { entitlements } from './collections';

export async function readTier({ db, clock }: Backend, memberId: string): Promise<Tier> {
  return tierOf((await entitlements(db).doc(memberId).get()).data(), clock.now());
}
