import { CODE_LIFETIME, type SignInProvider } from '@bahane/domain';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { fingerprint, type Backend } from '../../runtime';

/** One sign-in under way. It travels sealed through the browser, so the relay stores nothing. */
interface Attempt {
  provider: SignInProvider;
  returnTo: string;
  state: string;
  challenge: string;
  nonce: string;
  /** The provider's code, once it has answered. */
  code?: string;
}

const keyOf = (backend: Backend) =>
  Buffer.from(fingerprint(backend, 'relay', 'seal', 'key'), 'hex');

export function seal(backend: Backend, attempt: Attempt): Promise<string> {
  return new EncryptJWT({ attempt })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(new Date(backend.clock.now() + CODE_LIFETIME))
    .encrypt(keyOf(backend));
}

/** Null for anything forged, altered or stale. */
export function unseal(backend: Backend, sealed: string): Promise<Attempt | null> {
  const currentDate = new Date(backend.clock.now());
  return jwtDecrypt<{ attempt: Attempt }>(sealed, keyOf(backend), { currentDate }).then(
    ({ payload }) => payload.attempt,
    () => null,
  );
}
