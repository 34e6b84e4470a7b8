import { APP_ID, Refusal, SIGN_IN_RELAY, SIGN_IN_RETURN_URL } from '@bahane/domain';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { Authoriser } from '../../core/account';

/** Apple's or Google's own page in the system's browser, reached through our relay. */
export function relayAuthoriser(
  functionsUrl: string,
  redirectUri = SIGN_IN_RETURN_URL,
): Authoriser {
  return {
    async authorise(provider) {
      const rawNonce = randomUUID();
      const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
      const request = new AuthRequest({
        clientId: APP_ID,
        redirectUri,
        state: randomUUID(),
        extraParams: { provider, nonce },
      });
      const result = await request.promptAsync({
        authorizationEndpoint: `${functionsUrl}/${SIGN_IN_RELAY}`,
      });

      if (!('params' in result) || result.error?.code === 'access_denied') return null;
      const [grant, verifier] = [result.params.code, request.codeVerifier];
      if (result.error || !grant || !verifier) throw new Refusal('provider-refused');
      return { grant, verifier, rawNonce };
    },
  };
}
