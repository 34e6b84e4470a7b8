import { generateKeyPairSync } from 'node:crypto';
import { SIGN_IN_RELAY, SIGN_IN_RETURN_URL } from '@bahane/domain';
import { appleProvider } from '@bahane/functions/src/services/identity/appleProvider';
import { googleProvider } from '@bahane/functions/src/services/identity/googleProvider';
import type { IdentityProviders } from '@bahane/functions/src/services/identity/identityProviders';
import { devStack, functionsUrlOf } from '../addresses';

const BROWSER_RETURN_URL = /^http:\/\/(localhost|127\.0\.0\.1):\d+\/sign-in$/;

/** A key of the kind that Apple issues, good for nothing there. */
export const throwawayAppleKey = () =>
  generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });

/** The real Apple and Google adapters, aimed at the stand-in provider. */
export function devProviders(
  relayUrl = `${functionsUrlOf(devStack())}/${SIGN_IN_RELAY}`,
): IdentityProviders {
  const base = `http://${devStack().host}:${devStack().console}/identity`;
  const addresses = {
    issuer: 'stand-in',
    authorise: `${base}/authorise`,
    token: `${base}/token`,
    revoke: `${base}/revoke`,
  };
  const appleKey = { key: throwawayAppleKey().privateKey, keyId: 'KEY', teamId: 'TEAM' };
  return {
    apple: appleProvider({ relayUrl, clientId: 'apple-client', ...appleKey }, addresses),
    google: googleProvider({ relayUrl, clientId: 'google-client', clientSecret: 'any' }, addresses),
    isAppAddress: (address) => address === SIGN_IN_RETURN_URL || BROWSER_RETURN_URL.test(address),
  };
}
