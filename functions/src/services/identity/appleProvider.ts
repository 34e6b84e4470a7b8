import { appleToken, type AppleKey } from '../appleToken';
import { outsideRequest } from '../outsideRequest';
import type { IdentityProviders } from './identityProviders';
import { openIdProvider, type OpenIdClient } from './openIdProvider';

const APPLE = {
  issuer: 'https://appleid.apple.com',
  authorise: 'https://appleid.apple.com/auth/authorize',
  token: 'https://appleid.apple.com/auth/token',
  revoke: 'https://appleid.apple.com/auth/revoke',
};

/** Its client id is a Services ID. */
export function appleProvider(
  client: OpenIdClient & AppleKey & { teamId: string },
  addresses = APPLE,
): IdentityProviders['apple'] {
  const clientSecret = () =>
    appleToken(client, { iss: client.teamId, sub: client.clientId, aud: APPLE.issuer });
  return {
    ...openIdProvider(client, {
      addresses,
      clientSecret,
      parameters: { scope: 'email', response_mode: 'form_post' },
    }),

    async revoke(token) {
      const body = new URLSearchParams({
        client_id: client.clientId,
        client_secret: await clientSecret(),
        token,
        token_type_hint: 'refresh_token',
      });
      await outsideRequest(addresses.revoke, { method: 'POST', body });
    },
  };
}
