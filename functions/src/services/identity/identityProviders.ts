import type { SignInProvider } from '@bahane/domain';

export interface ProviderIdentity {
  idToken: string;
  /** The provider's lasting id for the person. */
  subject: string;
  nonce: string | undefined;
  /** Null unless the provider can vouch that the address is theirs today. */
  verifiedEmail: string | null;
  refreshToken?: string;
}

export interface IdentityProvider {
  authorisationUrl(request: { state: string; nonce: string }): string;
  /** Null for a code that is invented, used or stale. */
  redeem(code: string): Promise<ProviderIdentity | null>;
}

export interface IdentityProviders extends Record<SignInProvider, IdentityProvider> {
  apple: IdentityProvider & { revoke(refreshToken: string): Promise<void> };
  /** Whether the relay may send a browser to this address. */
  isAppAddress(address: string): boolean;
}
