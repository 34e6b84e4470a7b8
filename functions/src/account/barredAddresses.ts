import { BARRED_ADDRESS_LIFETIME } from '@bahane/domain';
import {
  collection,
  fingerprint,
  purgedAt,
  type Backend,
  type Change,
  type Purgeable,
} from '../runtime';

/** Under the keyed hash of each address whose account is both suspended and deleted. */
const barredAddresses = collection<Purgeable>('barredAddresses');

export function barAddress({ db, clock }: Backend, change: Change, addressKey: string): void {
  change.set(barredAddresses(db).doc(addressKey), purgedAt(clock.now() + BARRED_ADDRESS_LIFETIME));
}

export async function isBarred(backend: Backend, email: string): Promise<boolean> {
  const bar = (await barredAddresses(backend.db).doc(fingerprint(backend, email)).get()).data();
  return bar !== undefined && bar.purgeAt.toMillis() > backend.clock.now();
}
