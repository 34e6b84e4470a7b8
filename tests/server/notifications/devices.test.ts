import {
  accountOperations,
  MAX_DEVICES_PER_MEMBER,
  notificationsOperations as operations,
  SECOND,
} from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import { alertSubscribersNear, notify } from '@bahane/functions/src/notifications';
import {
  alertSubscribers,
  deviceTokens,
  noticeChoices,
  queuedNotices,
} from '@bahane/functions/src/notifications/collections';
import { steps } from '@bahane/functions/src/notifications/steps';
import { readAll } from '@bahane/functions/src/runtime';
import { describe, expect, it } from 'vitest';
import { addPhone } from '../../../dev/seed/notifications';
import { useScriptedPush } from '../../support/scriptedPush';
import { outcomeOf, useStage } from '../../support/stage';

const push = useScriptedPush();
const stage = useStage({ push });

const MODA = { lat: 40.98, lng: 29.03 };
const address = { token: 'shared-phone', platform: 'android', sandbox: false } as const;
const devices = () => readAll(deviceTokens(stage.db));
const chooseAlerts = (member, wanted) =>
  stage.call(member, operations.chooseNotice, { kind: 'coffeeNow', wanted });

describe('a device token', () => {
  it('belongs to the last member who signed in, and only they can remove it', async () => {
    const [ada, bora] = [await stage.addMember(), await stage.addMember({ language: 'tr' })];
    await stage.call(ada, operations.registerDevice, address);
    await stage.call(bora, operations.registerDevice, address);
    await stage.call(ada, operations.unregisterDevice, address);
    expect(await devices()).toMatchObject([{ ...address, userId: bora.id, language: 'tr' }]);
    await stage.call(bora, operations.unregisterDevice, address);
    expect(await devices()).toEqual([]);
  });

  it('replaces the member’s oldest once they have too many', async () => {
    const ada = await stage.addMember();
    const tokens = [];
    while (tokens.length <= MAX_DEVICES_PER_MEMBER) {
      tokens.push((await addPhone(stage, ada)).token);
      stage.clock.advance(SECOND);
    }
    expect((await devices()).map(({ token }) => token).sort()).toEqual(tokens.slice(1).sort());
  });

  it('is refused if it could change the path of a request', async () => {
    const call = stage.call(await stage.addMember(), operations.registerDevice, {
      ...address,
      token: '../../1/apps/x',
    });
    expect(await outcomeOf(call)).toBe('invalid-input');
  });
});

describe('Coffee now subscribers', () => {
  const nearModa = async () =>
    (await alertSubscribersNear(stage.db, MODA)).map(({ id }) => id).sort();

  it('are those who asked, within the radius in any direction', async () => {
    const positions = {
      north: { ...MODA, lat: 41.02 },
      west: { ...MODA, lng: 28.98 },
      far: { ...MODA, lat: 41.03 },
      unplaced: undefined,
    };
    for (const [id, position] of Object.entries(positions))
      await chooseAlerts(await stage.addMember({ id, position }), true);
    await stage.addMember({ id: 'silent', position: MODA });
    expect(await nearModa()).toEqual(['north', 'west']);
  });

  it('follow a member’s cell, standing and choice', async () => {
    const ada = await stage.addMember();
    await chooseAlerts(ada, true);
    await stage.call(ada, accountOperations.checkIn, { position: MODA });
    expect(await nearModa()).toEqual([ada.id]);
    await changeProfile(stage.backend, ada.id, () => ({ status: 'suspended' }));
    expect(await nearModa()).toEqual([]);
    await changeProfile(stage.backend, ada.id, () => ({ status: 'active' }));
    expect(await nearModa()).toEqual([ada.id]);
    await chooseAlerts(ada, false);
    expect(await nearModa()).toEqual([]);
  });
});

it('erasing a member leaves no trace of them, and leaves the notices of others', async () => {
  const [ada, bora] = [await stage.addMember({ position: MODA }), await stage.addMember()];
  for (const member of [ada, bora])
    push.answers.set((await addPhone(stage, member)).token, 'refused');
  await chooseAlerts(ada, true);
  const notice = {
    kind: 'reminder',
    path: '/',
    text: () => ({ title: 'Cupping', body: 'Soon' }),
  } as const;
  await notify(stage.backend, [ada.id, bora.id], notice);
  await notify(stage.backend, [bora.id], { ...notice, senderId: ada.id });

  await steps.erase(stage.backend, ada.id);
  expect(await devices()).toMatchObject([{ userId: bora.id }]);
  expect(await readAll(queuedNotices(stage.db))).toMatchObject([
    { memberIds: [bora.id], senderId: null },
  ]);
  expect([
    ...(await readAll(noticeChoices(stage.db))),
    ...(await readAll(alertSubscribers(stage.db))),
  ]).toEqual([]);
});
