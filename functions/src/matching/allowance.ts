import { includesTier, usageToday, type Usage } from '@bahane/domain';
import { readTier } from '../membership';
import type { Backend, Change } from '../runtime';
import { usage } from './collections';

export async function isUnlimited(backend: Backend, memberId: string): Promise<boolean> {
  return includesTier(await readTier(backend, memberId), 'premium');
}

export async function readUsage({ db, clock }: Backend, change: Change, memberId: string) {
  return usageToday(await change.read(usage(db).doc(memberId)), memberId, clock.now());
}

export function saveUsage(change: Change, used: Usage): void {
  change.set(usage(change.db).doc(used.userId), used);
}
