import { decodeJwt } from 'jose';
import { z } from 'zod/v3';
import { outsideRequest } from '../outsideRequest';
import type { IdentityProvider } from './identityProviders';

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

const claimsSchema = z.object({
  iss: z.string(),
  aud: z.string(),
  sub: z.string(),
  nonce: z.string().optional(),
  email: z.string().toLowerCase().optional(),
  email_verified: z.unknown().transform((value) => value === true || value === 'true'),
  hd: z.string().optional(),
});

export interface ProviderAddresses {
  issuer: string;
  authorise: string;
  token: string;
}

export interface OpenIdClient {
  clientId: string;
  /** Where the provider sends the browser afterwards. */
  relayUrl: string;
}

interface Dialect {
  addresses: ProviderAddresses;
  clientSecret: () => Promise<string>;
  parameters: Record<string, string>;
  vouchesFor?: (claims: z.infer<typeof claimsSchema>) => boolean;
}

/** OpenID Connect's authorisation code flow, for a client with a secret. */
export function openIdProvider(
  { clientId, relayUrl }: OpenIdClient,
  { addresses, clientSecret, parameters, vouchesFor }: Dialect,
): IdentityProvider {
  const client = { client_id: clientId, redirect_uri: relayUrl };
  return {
    authorisationUrl(request) {
      const query = new URLSearchParams({
        ...client,
        ...parameters,
        ...request,
        response_type: 'code',
      });
      return `${addresses.authorise}?${query.toString()}`;
    },

    async redeem(code) {
      const body = new URLSearchParams({
        ...client,
        code,
        grant_type: 'authorization_code',
        client_secret: await clientSecret(),
      });
      const response = await outsideRequest(addresses.token, { method: 'POST', body }, [400]);
      if (!response) return null;

      const tokens = tokensSchema.parse(await response.json());
      // It comes straight from the provider over TLS; Firebase checks its signature as well.
      const claims = claimsSchema.parse(decodeJwt(tokens.id_token));
      if (claims.iss !== addresses.issuer || claims.aud !== clientId) return null;
      const isVouchedFor = claims.email_verified && (vouchesFor?.(claims) ?? true);
      return {
        idToken: tokens.id_token,
        subject: claims.sub,
        nonce: claims.nonce,
        verifiedEmail: isVouchedFor ? (claims.email ?? null) : null,
        refreshToken: tokens.refresh_token,
      };
    },
  };
}
