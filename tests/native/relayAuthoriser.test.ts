import { createHash } from 'node:crypto';
import { relayAuthoriser } from '@bahane/app/src/platform/signIn/relayAuthoriser';
import { openAuthSessionAsync } from 'expo-web-browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding } = { encoding: 'hex' }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const browser = jest.mocked(openAuthSessionAsync);
const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const queryOf = (url) => Object.fromEntries(new URL(url).searchParams);
const authorise = () => relayAuthoriser('https://functions.test').authorise('apple');

const returnWith = (reply) =>
  browser.mockImplementation(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?${new URLSearchParams({ state: queryOf(url).state, ...reply })}`,
  }));

it('shows the browser only hashes, and gives the grant with what they were made from', async () => {
  returnWith({ code: 'sealed' });
  const { grant, verifier, rawNonce } = await authorise();

  const [url] = browser.mock.lastCall;
  expect(grant).toBe('sealed');
  expect(url).toMatch('https://functions.test/signInRelay?');
  expect(queryOf(url)).toMatchObject({
    provider: 'apple',
    redirect_uri: 'bahane://sign-in',
    nonce: sha256(rawNonce, 'hex'),
    code_challenge: sha256(verifier, 'base64url'),
  });
});

it('takes a closed browser or a "no" on the provider’s page as a change of mind', async () => {
  browser.mockResolvedValue({ type: 'cancel' });
  expect(await authorise()).toBeNull();
  returnWith({ error: 'access_denied' });
  expect(await authorise()).toBeNull();
});

it.each([{ code: 'sealed', state: 'of another sign-in' }, { error: 'server_error' }, {}])(
  'refuses the reply %j',
  async (reply) => {
    returnWith(reply);
    await expect(authorise()).rejects.toMatchObject({ code: 'provider-refused' });
  },
);
