import { Refusal, type RateLimit } from '@bahane/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Backend } from './backend';
import { collection, purgedAt, type Purgeable } from './collection';
import { fingerprint } from './fingerprint';

const rateWindows = collection<{ calls: number } & Purgeable>('rateWindows');

/** Counts a call against `key`. It counts before it reads, so a burst cannot slip through. */
export async function spendCall(backend: Backend, key: string, limit: RateLimit): Promise<void> {
  const endsAt = (Math.floor(backend.clock.now() / limit.windowMs) + 1) * limit.windowMs;
  const window = rateWindows(backend.db).doc(fingerprint(backend, key, String(endsAt)));
  await window.set({ calls: FieldValue.increment(1), ...purgedAt(endsAt) }, { merge: true });
  const calls = (await window.get()).data()?.calls ?? 0;
  if (calls > limit.max) throw new Refusal('rate-limited');
}
