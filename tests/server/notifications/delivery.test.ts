import {
  accountOperations,
  HOUR,
  NOTICE_KINDS,
  notificationsOperations,
  safetyOperations,
} from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import { notify, queueNotice } from '@bahane/functions/src/notifications';
import { deviceTokens, queuedNotices } from '@bahane/functions/src/notifications/collections';
import { LEASE, retryNotices } from '@bahane/functions/src/notifications/deliver';
import { commitIfUnchanged, readAll } from '@bahane/functions/src/runtime';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { addPhone } from '../../../dev/seed/notifications';
import { useScriptedPush } from '../../support/scriptedPush';
import { useStage } from '../../support/stage';

const push = useScriptedPush();
const stage = useStage({ push });

const TEXT = { tr: { title: 'Tadım', body: 'Az kaldı' }, en: { title: 'Cupping', body: 'Soon' } };
const reminder = {
  kind: 'reminder',
  path: '/events/42',
  text: (language) => TEXT[language],
} as const;

const send = (members, fields = {}, backend = stage.backend) =>
  notify(
    backend,
    members.map(({ id }) => id),
    { ...reminder, ...fields },
  );
const reached = () => push.sent.map(({ to }) => to.token);
const retry = () => retryNotices(stage.backend);

async function memberWithPhone(spec = {}) {
  const member = await stage.addMember(spec);
  return { ...member, token: (await addPhone(stage, member)).token };
}

describe('who gets a notice', () => {
  it('each phone of a member, once, in the language that their Profile has now', async () => {
    const ada = await memberWithPhone({ language: 'en' });
    await addPhone(stage, ada);
    await stage.call(ada, accountOperations.editProfile, { language: 'tr' });
    await send([ada, ada]);
    expect(push.sent).toMatchObject([TEXT.tr, TEXT.tr]);
  });

  it('every kind but Coffee now alerts at first, and then as the toggles say', async () => {
    const ada = await memberWithPhone();
    const kindsReceived = async () => {
      for (const kind of NOTICE_KINDS) await send([ada], { kind });
      return push.sent.splice(0).map(({ kind }) => kind);
    };
    expect(await kindsReceived()).toEqual(NOTICE_KINDS.filter((kind) => kind !== 'coffeeNow'));
    await Promise.all([
      stage.call(ada, notificationsOperations.chooseNotice, { kind: 'coffeeNow', wanted: true }),
      stage.call(ada, notificationsOperations.chooseNotice, { kind: 'message', wanted: false }),
    ]);
    expect(await kindsReceived()).toEqual(NOTICE_KINDS.filter((kind) => kind !== 'message'));
  });

  it('nobody who is suspended, deleted, or in a block with the sender', async () => {
    const [sender, blocker, blocked, suspended, deleted, friend] = await Promise.all(
      range(6).map(() => memberWithPhone()),
    );
    await stage.call(blocker, safetyOperations.blockMember, { memberId: sender.id });
    await stage.call(sender, safetyOperations.blockMember, { memberId: blocked.id });
    await changeProfile(stage.backend, suspended.id, () => ({ status: 'suspended' }));
    await changeProfile(stage.backend, deleted.id, () => ({ status: 'deleted' }));
    await send([blocker, blocked, suspended, deleted, friend], { senderId: sender.id });
    expect(reached()).toEqual([friend.token]);
  });
});

describe('delivery', () => {
  it('overlapping changes that mark the same work as done send one push', async () => {
    const ada = await memberWithPhone();
    const mark = stage.db.doc('marks/reminder');
    const sweep = () =>
      commitIfUnchanged(stage.db, async (change) => {
        if (await change.read(mark)) return;
        change.set(mark, { isSent: true });
        queueNotice(stage.backend, change, [ada.id], reminder);
      });
    await Promise.all([sweep(), sweep(), sweep(), retry()]);
    expect(reached()).toEqual([ada.token]);
    expect(await readAll(queuedNotices(stage.db))).toEqual([]);
  });

  it('a dead token is deleted and stops nobody else’s push', async () => {
    const [ada, bora] = [await memberWithPhone(), await memberWithPhone()];
    push.answers.set(ada.token, 'gone');
    await send([ada, bora]);
    expect(reached()).toEqual([bora.token]);
    expect(await readAll(deviceTokens(stage.db))).toMatchObject([{ token: bora.token }]);
  });

  it('only the phone that was refused is tried again, and once by overlapping jobs', async () => {
    const ada = await memberWithPhone();
    const tablet = await addPhone(stage, ada);
    push.answers.set(tablet.token, 'refused');
    await send([ada]);
    await retry();
    push.answers.clear();
    await Promise.all([retry(), retry(), retry()]);
    expect(reached()).toEqual([ada.token, tablet.token]);
  });

  it('a notice that has gone stale is dropped', async () => {
    const ada = await memberWithPhone();
    push.answers.set(ada.token, 'refused');
    await send([ada], { staleAt: stage.now() + HOUR });
    push.answers.clear();
    stage.clock.advance(HOUR);
    await retry();
    expect(push.sent).toEqual([]);
    expect(await readAll(queuedNotices(stage.db))).toEqual([]);
  });

  it.each([
    ['throws', () => Promise.reject(new Error('Out of memory'))],
    ['never answers', () => new Promise(() => {})],
  ])('a sender that %s does not fail the caller, and a job takes over', async (_, broken) => {
    const ada = await memberWithPhone();
    await send([ada], {}, { ...stage.backend, push: { send: broken } });
    await retry();
    expect(push.sent).toEqual([]);
    stage.clock.advance(LEASE);
    await retry();
    expect(reached()).toEqual([ada.token]);
  });
});
