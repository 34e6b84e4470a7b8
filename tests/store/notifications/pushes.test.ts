import {
  registerDevice,
  selectPushPermission,
  silencePushes,
  watchPushes,
} from '@bahane/app/src/core/notifications';
import { signOut } from '@bahane/app/src/core/signOut';
import { selectIsMember } from '@bahane/app/src/core/account';
import { changeProfile } from '@bahane/functions/src/account';
import { deviceTokens } from '@bahane/functions/src/notifications/collections';
import { readAll } from '@bahane/functions/src/runtime';
import { expect, it, vi } from 'vitest';
import { openPhone } from '../../support/phone';
import { useStage } from '../../support/stage';

const stage = useStage();
const devices = () => readAll(deviceTokens(stage.db));

/** A phone whose owner allows notifications when asked. */
function willingPush() {
  let isAllowed = false;
  const address = { token: 'phone-token', platform: 'ios', sandbox: false };
  return {
    register: async ({ ask }) =>
      (isAllowed ||= ask) ? { permission: 'granted', address } : { permission: 'undetermined' },
    unregister: vi.fn(async () => {}),
    onMessage: vi.fn(() => () => {}),
  };
}

async function registeredPhone(member) {
  const phone = await openPhone(stage, member, { push: willingPush() });
  expect(await phone.until(selectPushPermission)).toBe('undetermined');
  await phone.dispatch(registerDevice({ ask: true }));
  return phone;
}

it('a phone is registered once the member agrees, and forgotten when they sign out', async () => {
  const ada = await stage.addMember();
  const phone = await registeredPhone(ada);
  expect(await devices()).toMatchObject([{ userId: ada.id }]);
  await phone.dispatch(signOut);
  expect(await devices()).toEqual([]);
});

it('signing out offline still voids the token on the phone', async () => {
  const phone = await registeredPhone(await stage.addMember());
  await phone.setOnline(false);
  await phone.dispatch(signOut);
  await phone.until(({ session }) => !session.memberId);
  expect(phone.ports.push.unregister).toHaveBeenCalled();
});

it('pushes resume when a suspension is lifted', async () => {
  const ada = await stage.addMember();
  const phone = await registeredPhone(ada);
  await changeProfile(stage.backend, ada.id, () => ({ status: 'suspended' }));
  await phone.until((state) => !selectIsMember(state));
  await changeProfile(stage.backend, ada.id, () => ({ status: 'active' }));
  await expect.poll(devices).toHaveLength(1);
});

it('in front, a push is news unless its screen is in view', async () => {
  const push = { ...willingPush(), dismiss: vi.fn() };
  const phone = await openPhone(stage, await stage.addMember(), { push });
  const news = [];
  phone.dispatch(watchPushes(({ body }) => news.push(body)));
  const [arrive] = push.onMessage.mock.lastCall;

  const leave = phone.dispatch(silencePushes('/chats/1'));
  arrive({ path: '/chats/1', body: 'In the open chat' });
  arrive({ path: '/chats/2', body: 'In another chat' });
  leave();
  arrive({ path: '/chats/1', body: 'After leaving' });
  expect(news).toEqual(['In another chat', 'After leaving']);
});
