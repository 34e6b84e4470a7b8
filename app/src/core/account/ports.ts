import type { Publisher, SignInProvider } from '@bahane/domain';
import type { Stop } from '../runtime';

export interface Identity {
  /** Reports who is signed in once the saved session has been read, then each change. */
  watch(onChange: (memberId: string | null) => void): Stop;
  signIn(token: string): Promise<void>;
  signInWith(provider: SignInProvider, proof: { idToken: string; rawNonce: string }): Promise<void>;
  signOut(): Promise<void>;
  email(): string | null;
  /** Fetches a new token, with whatever claims the account has now. */
  refreshClaims(): Promise<void>;
}

export interface Authoriser {
  /** Null if the member backs out. */
  authorise(
    provider: SignInProvider,
  ): Promise<{ grant: string; verifier: string; rawNonce: string } | null>;
}

export interface PhotoPicker {
  /** A photo from the library, resized, as base64 JPEG. Null if the member backs out. */
  pick(): Promise<string | null>;
}

declare module '../runtime/ports' {
  interface Ports {
    identity: Identity;
    authoriser: Authoriser;
    publisher: Publisher;
    photoPicker: PhotoPicker;
  }
}
