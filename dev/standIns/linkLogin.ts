import type { Identity } from '@bahane/app/src/core/account';
import { testLogin } from './emulatedFirebase';

/** `?as=<uid>` in the address signs that member in before the app first asks who is there. */
export function withLinkLogin(identity: Identity): Identity {
  const address = new URL(window.location.href);
  const uid = address.searchParams.get('as');
  if (uid === null) return identity;

  address.searchParams.delete('as');
  window.history.replaceState(null, '', address);
  const ready = uid ? identity.signIn(testLogin(uid)) : identity.signOut();
  return {
    ...identity,
    watch(onChange) {
      const watching = ready.then(() => identity.watch(onChange));
      return () => void watching.then((stop) => stop());
    },
  };
}
