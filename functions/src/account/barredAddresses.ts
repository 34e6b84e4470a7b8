import { BARRED_ADDRESS_LIFETIME } from '@bahane/domain';
import { collection, fingerprint, purgedAt, type Backend, type Purgeable } from '../runtime';

/** Under the keyed hash of each address whose account was deleted while suspended. */
const barredAddresses = collection<Purgeable>('barredAddresses');

const barOn = (backend: Backend, email: string) =>
  barredAddresses(backend.db).doc(fingerprint(backend, email));

export async function barAddress(backend: Backend, email: string): Promise<void> {
  await barOn(backend, email).set(purgedAt(backend.clock.now() + BARRED_ADDRESS_LIFETIME));
}

export async function isBarred(backend: Backend, email: string): Promise<boolean> {
  const bar = (await barOn(backend, email).get()).data();
  return bar !== undefined && bar.purgeAt.toMillis() > backend.clock.now();
}
