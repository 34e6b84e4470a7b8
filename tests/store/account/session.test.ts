import {
  accountApi,
  answersChanged,
  selectOnboarding,
  selectOwnProfile,
} from '@bahane/app/src/core/account';
import { ownEntitlement } from '@bahane/app/src/core/membership';
import { api, liveQuery, running } from '@bahane/app/src/core/runtime';
import { signOut } from '@bahane/app/src/core/signOut';
import { HOUR } from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import { serverClock } from '@bahane/app/src/core/runtime/serverClock';
import { expect, test } from 'vitest';
import { setTier } from '../../../dev/seed/account';
import { openPhone } from '../../support/phone';
import { NOON, useStage } from '../../support/stage';

const stage = useStage();

let answer;
const { secret } = api.injectEndpoints({
  endpoints: (build) => ({ secret: build.query(running(() => answer())) }),
}).endpoints;
const selectSecret = (state) => secret.select()(state).data;

async function signedInPhone(options?) {
  const member = await stage.addMember({ displayName: 'Zehra' });
  const phone = await openPhone(stage, member, options);
  await phone.until(selectOwnProfile);
  return { member, phone };
}

test('offline after a restart, what was saved stays, though every refresh fails', async () => {
  const { phone } = await signedInPhone();
  answer = async () => 'saved reply';
  await phone.dispatch(secret.initiate());

  await phone.setOnline(false);
  await phone.restart();
  const refresh = await phone.dispatch(secret.initiate(undefined, { forceRefetch: true }));
  await phone.restart();

  expect(refresh.error).toEqual({ kind: 'failure', code: 'offline' });
  expect(selectSecret(phone.state())).toBe('saved reply');
  expect(selectOwnProfile(phone.state()).displayName).toBe('Zehra');
});

test.each([
  [
    'the tier changed',
    async ({ member, phone }) => {
      await setTier(stage.backend, member.id, 'premium');
      await phone.until((state) => ownEntitlement.select(state).data);
    },
  ],
  [
    'the connection came back',
    async ({ phone }) => {
      await phone.setOnline(false);
      await phone.setOnline(true);
    },
  ],
])('a reply that was on its way when %s is asked for again', async (_, happen) => {
  const { member, phone } = await signedInPhone();
  await phone.until((state) => ownEntitlement.select(state).data === null);
  const asked = new Promise((resolve) => (answer = () => new Promise(resolve)));
  phone.dispatch(secret.initiate());
  const reply = await asked;

  await happen({ member, phone });
  answer = async () => 'current';
  reply('outdated');
  await expect.poll(() => selectSecret(phone.state())).toBe('current');
});

test('the SDK’s empty offline answer is never passed on as the server’s', async () => {
  const { member, phone } = await signedInPhone();
  const heard = [];
  await phone.restart(async () => {
    await phone.setOnline(false);
    const path = `profiles/${member.id}`;
    const stop = phone.ports.documents.watch(path, { next: (doc) => heard.push(doc) });
    await expect(phone.ports.documents.get(path)).rejects.toMatchObject({ code: 'unavailable' });
    await phone.setOnline(true);
    await expect.poll(() => heard.length).toBeGreaterThan(0);
    stop();
  });
  expect(heard[0]).toMatchObject({ displayName: 'Zehra' });
});

test.each([
  ['missing', () => undefined],
  ['cut off', (entry) => entry.slice(0, entry.length / 2)],
  ['of another version', (entry) => JSON.stringify({ ...JSON.parse(entry), version: 999 })],
  ['another account’s', (entry) => JSON.stringify({ ...JSON.parse(entry), memberId: 'other' })],
])('with a cache that is %s the app starts clean', async (_, spoil) => {
  const { phone } = await signedInPhone();
  await phone.setOnline(false);
  await phone.restart(() => phone.disk.forEach((entry, key) => phone.disk.set(key, spoil(entry))));
  expect(JSON.stringify(phone.state())).not.toContain('Zehra');

  await phone.setOnline(true);
  expect((await phone.until(selectOwnProfile)).displayName).toBe('Zehra');
});

test('signing out leaves nothing behind, not even a reply that comes late', async () => {
  const { phone } = await signedInPhone();
  const asked = new Promise((resolve) => (answer = () => new Promise(resolve)));
  const late = phone.dispatch(secret.initiate());
  const reply = await asked;

  await phone.dispatch(signOut);
  await phone.until((state) => state.session.memberId === '');
  expect(phone.disk.size).toBe(0);

  await phone.signInAs(await stage.addMember());
  reply('Zehra’s reply');
  await late;
  await phone.restart();
  expect(JSON.stringify([phone.state(), ...phone.disk.values()])).not.toContain('Zehra');
});

test('a sign-in that ended while the app was closed takes the saved screens with it', async () => {
  const { phone } = await signedInPhone();
  await phone.restart(() => phone.ports.identity.signOut());
  await phone.until((state) => state.session.memberId === '');
  expect(phone.disk.size).toBe(0);
});

test('onboarding answers survive a restart', async () => {
  const phone = await openPhone(stage, { id: 'newcomer' });
  await phone.until((state) => selectOwnProfile(state) === null);
  phone.dispatch(
    answersChanged({ ...selectOnboarding(phone.state()).answers, displayName: 'Işıl' }),
  );
  await phone.restart();
  expect(selectOnboarding(phone.state()).answers.displayName).toBe('Işıl');
});

test('arriving stores the grid cell, never the position, and corrects the phone’s clock', async () => {
  const clock = serverClock({ now: () => NOON + 5 * HOUR });
  const { phone } = await signedInPhone({ clock, position: { lat: 40.98691, lng: 29.02643 } });

  expect(await phone.until((state) => selectOwnProfile(state).cell)).toEqual({
    lat: 40.99,
    lng: 29.03,
  });
  await phone.until(() => clock.now() === NOON);
  await phone.restart();
  expect([...phone.disk.values()].join()).not.toContain('40.98691');
});

test('a refusal reaches the screen as its code', async () => {
  const { phone } = await signedInPhone();
  const { error } = await phone.dispatch(
    accountApi.endpoints.editProfile.initiate({ methods: [] }),
  );
  expect(error).toEqual({ kind: 'refusal', code: 'invalid-input', details: { field: 'methods' } });
});

test('a listener that the rules refuse says so', async () => {
  const { phone } = await signedInPhone();
  const prying = liveQuery('prying', (listener, { documents }) =>
    documents.watch('profiles/other', listener),
  );
  const stop = phone.dispatch(prying.watch());
  expect((await phone.until((state) => prying.select(state).problem)).code).toBe('forbidden');
  stop();
});

test('an account deleted elsewhere is signed out here', async () => {
  const { member, phone } = await signedInPhone();
  await changeProfile(stage.backend, member.id, () => ({ status: 'deleted' }));
  await phone.until((state) => state.session.memberId === '');
  expect(phone.disk.size).toBe(0);
});
