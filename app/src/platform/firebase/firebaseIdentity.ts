import { firebaseProviderId } from '@bahane/domain';
import {
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  type Auth,
} from 'firebase/auth';
import type { Identity } from '../../core/account';
import { promptly } from './errors';

export function firebaseIdentity(auth: Auth): Identity {
  return {
    watch: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
    async signIn(token) {
      await promptly(signInWithCustomToken(auth, token));
    },
    async signInWith(provider, proof) {
      const credential = new OAuthProvider(firebaseProviderId(provider)).credential(proof);
      await promptly(signInWithCredential(auth, credential));
    },
    signOut: () => signOut(auth),
    async refreshClaims() {
      await auth.currentUser?.getIdToken(true);
    },
    email: () => auth.currentUser?.email ?? null,
  };
}
