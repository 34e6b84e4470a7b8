import { createHash, randomUUID } from 'node:crypto';
import {
  accountOperations,
  CODE_LIFETIME,
  moderationOperations,
  SIGN_IN_RETURN_URL,
} from '@bahane/domain';
import { relaySignIn } from '@bahane/functions/src/account';
import express from 'express';
import { expect, test } from 'vitest';
import { devStack } from '../../../dev/addresses';
import { devProviders } from '../../../dev/functions/devProviders';
import { emailOf } from '../../../dev/seed/account';
import { loopbackServer } from '../../support/loopbackServer';
import { outcomeOf, useStage } from '../../support/stage';

const relay = await loopbackServer(
  express().use((request, response) => relaySignIn(stage.backend, request, response)),
);
const stage = useStage({ providers: devProviders(relay) });
const PROVIDER = `http://${devStack().host}:${devStack().console}/identity`;
const VERIFIER = randomUUID();

const visit = (url, init?) => fetch(url, { redirect: 'manual', ...init });
const nextStop = async (url, init?) => new URL((await visit(url, init)).headers.get('location'));

function startAddress(provider, changes = {}) {
  const challenge = createHash('sha256').update(VERIFIER).digest('base64url');
  const query = {
    provider,
    redirect_uri: SIGN_IN_RETURN_URL,
    state: 'the-apps-state',
    nonce: 'the-apps-nonce',
    code_challenge: challenge,
  };
  return `${relay}?${new URLSearchParams({ ...query, ...changes })}`;
}

/** Plays the browser up to the point where the provider sends it back to the relay. */
async function answerAtProvider(provider, answer = {}) {
  const asked = Object.fromEntries((await nextStop(startAddress(provider))).searchParams);
  const body = new URLSearchParams({
    ...asked,
    response_mode: 'query',
    email: 'ada@gmail.com',
    decision: 'allow',
    ...answer,
  });
  return nextStop(`${PROVIDER}/answer`, { method: 'POST', body });
}

const backInApp = async (provider, answer?) => nextStop(await answerAtProvider(provider, answer));
const redeem = (address, verifier = VERIFIER) =>
  outcomeOf(
    stage.call(null, accountOperations.redeemGrant, {
      grant: address.searchParams.get('code'),
      verifier,
    }),
  );
const accounts = async () => (await stage.backend.auth.listUsers()).users;

test('Apple and Google join the account that the address already has, and a grant works once', async () => {
  const { uid } = await stage.backend.auth.createUser({
    email: 'ada@gmail.com',
    emailVerified: true,
  });
  for (const provider of ['apple', 'google']) {
    const address = await backInApp(provider);
    expect(address.href).toMatch(`${SIGN_IN_RETURN_URL}?state=the-apps-state&code=`);
    expect([await redeem(address), await redeem(address)]).toEqual(['ok', 'provider-refused']);
  }
  expect(await accounts()).toMatchObject([
    { uid, providerData: [{ providerId: 'apple.com' }, { providerId: 'google.com' }] },
  ]);
});

test('cancelling returns to the app with no grant', async () => {
  expect((await backInApp('apple', { decision: 'cancel' })).search).toBe(
    '?state=the-apps-state&error=access_denied',
  );
});

test('a wrong nonce, a wrong verifier or a stale grant signs nobody in', async () => {
  expect(await redeem(await backInApp('google', { nonce: 'someone-elses' }))).toBe(
    'provider-refused',
  );
  expect(await redeem(await backInApp('google'), 'another-apps-guess')).toBe('provider-refused');
  const stale = await backInApp('google');
  stage.clock.advance(CODE_LIFETIME);
  expect(await redeem(stale)).toBe('provider-refused');
  expect(await accounts()).toEqual([]);
});

test('a state that the relay did not issue goes nowhere', async () => {
  const answer = await answerAtProvider('google', { state: 'made-up' });
  expect((await visit(answer)).status).toBe(400);
});

test.each([
  'https://elsewhere.test',
  'bahane://sign-in.elsewhere.test',
  'bahane://sign-in?next=x',
  'other://sign-in',
])('a redirect to %s is refused', async (address) => {
  expect((await visit(startAddress('google', { redirect_uri: address }))).status).toBe(400);
});

test('Google cannot open the account of an address that it does not host', async () => {
  const member = await stage.addMember();
  expect(await redeem(await backInApp('google', { email: emailOf(member.id) }))).toBe(
    'email-unproven',
  );
});

test('deleting the account revokes Apple’s token', async () => {
  const member = await stage.addMember();
  await redeem(await backInApp('apple', { email: emailOf(member.id) }));
  await stage.call(member, moderationOperations.deleteAccount, {});
  stage.clock.advance(CODE_LIFETIME);
  await stage.runJobs();
  expect(await (await fetch(`${PROVIDER}/revoke`)).json()).toContain(
    `refresh-${emailOf(member.id)}`,
  );
});

test('so does deleting it before onboarding is finished', async () => {
  const email = 'undecided@bahane.test';
  await redeem(await backInApp('apple', { email }));
  const { uid: id } = await stage.backend.auth.getUserByEmail(email);
  await stage.call({ id }, moderationOperations.deleteAccount, {});
  await stage.runJobs();
  expect(await (await fetch(`${PROVIDER}/revoke`)).json()).toContain(`refresh-${email}`);
});
