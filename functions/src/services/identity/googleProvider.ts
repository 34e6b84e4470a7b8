import { openIdProvider, type OpenIdClient } from './openIdProvider';

const GOOGLE = {
  issuer: 'https://accounts.google.com',
  authorise: 'https://accounts.google.com/o/oauth2/v2/auth',
  token: 'https://oauth2.googleapis.com/token',
};

export function googleProvider(
  client: OpenIdClient & { clientSecret: string },
  addresses = GOOGLE,
) {
  return openIdProvider(client, {
    addresses,
    clientSecret: () => Promise.resolve(client.clientSecret),
    parameters: { scope: 'openid email', prompt: 'select_account' },
    // Google checked any other address once, and the mailbox may have changed hands since.
    vouchesFor: ({ email = '', hd }) => email.endsWith('@gmail.com') || hd !== undefined,
  });
}
