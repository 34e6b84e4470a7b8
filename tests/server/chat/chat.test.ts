import { matchingOperations, safetyOperations, unreadIn } from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import { postEventCard } from '@bahane/functions/src/chat';
import { announceMessage } from '@bahane/functions/src/chat/announceMessage';
import { chatDigests, messages } from '@bahane/functions/src/chat/collections';
import { steps } from '@bahane/functions/src/chat/steps';
import { commitIfUnchanged, readAll } from '@bahane/functions/src/runtime';
import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it } from 'vitest';
import { addMatch } from '../../../dev/seed/matching';
import { addPhone } from '../../../dev/seed/notifications';
import { useStage } from '../../support/stage';

const stage = useStage();
const { db, backend } = stage;
let ada, bora, match, borasPhone;

beforeEach(async () => {
  [ada, bora] = [await stage.addMember({ displayName: 'Ada' }), await stage.addMember()];
  match = await addMatch(stage, ada, bora);
  borasPhone = await addPhone(stage, bora);
});

/** Writes a message as a client does, and returns the run of its trigger. */
async function write(sender, text, clientId = backend.random.id()) {
  const names = { channelId: match.id, clientId };
  const sentAt = Timestamp.fromMillis(stage.clock.advance(1));
  await messages(db, match.id)
    .doc(clientId)
    .set({ ...names, kind: 'text', text, senderId: sender.id, sentAt });
  return () => announceMessage(backend, names);
}
const say = async (sender, text, clientId?) => (await write(sender, text, clientId))();
const digestRef = (member) => chatDigests(db, member.id).doc(match.id);
const digestOf = async (member) => (await digestRef(member).get()).data();
const transcript = () => readAll(messages(db, match.id).orderBy('sentAt'));

describe('a message', () => {
  it('reaches both digests, and the other member’s phone alone', async () => {
    const adasPhone = await addPhone(stage, ada);
    await say(ada, 'Moda;\n<b>15.00</b>?');
    expect(await digestOf(ada)).toMatchObject({ last: { isOwn: true }, arrivals: [] });
    expect(await digestOf(bora)).toMatchObject({
      last: { excerpt: 'Moda; <b>15.00</b>?' },
      arrivals: [{}],
    });
    expect(await borasPhone.pushes()).toEqual([
      { kind: 'message', path: `/chats/${match.id}`, title: 'Ada', body: 'Moda; <b>15.00</b>?' },
    ]);
    expect(await adasPhone.pushes()).toEqual([]);
  });

  it('is counted and pushed once when triggers repeat and overlap', async () => {
    const triggers = [];
    for (const n of range(4)) triggers.unshift(await write(ada, `Message ${n}`));
    await Promise.all([...triggers, ...triggers].map((run) => run()));
    const digest = await digestOf(bora);
    expect([digest.last.excerpt, unreadIn(digest).length]).toEqual(['Message 3', 4]);
    expect(await borasPhone.pushes()).toHaveLength(4);
  });

  it('is not pushed if it was read before its trigger ran', async () => {
    const trigger = await write(ada, 'Selam');
    await digestRef(bora).set({ readUpTo: stage.now() });
    await trigger();
    expect(await digestOf(bora)).toMatchObject({ last: { excerpt: 'Selam' }, arrivals: [] });
    expect(await borasPhone.pushes()).toEqual([]);
  });

  it.each([
    ['an unmatch', () => stage.call(bora, matchingOperations.unmatch, { matchId: match.id })],
    ['a block', () => stage.call(bora, safetyOperations.blockMember, { memberId: ada.id })],
  ])('leaves no digest and sends no late push after %s', async (_, end) => {
    await say(ada, 'Selam');
    const late = await write(ada, 'Orada mısın?');
    await end();
    await late();
    expect([await digestOf(ada), await digestOf(bora)]).toEqual([undefined, undefined]);
    expect(await borasPhone.pushes()).toMatchObject([{ body: 'Selam' }]);
  });
});

it('an event card holds only the id, is posted once, and only by a member of the chat', async () => {
  const post = (sender, eventId) =>
    commitIfUnchanged(db, (change) =>
      postEventCard(backend, change, { matchId: match.id, senderId: sender.id, eventId }),
    );
  await Promise.all([post(ada, 'e1'), post(ada, 'e1'), post(await stage.addMember(), 'e2')]);
  expect(await transcript()).toEqual([
    {
      kind: 'event',
      eventId: 'e1',
      senderId: ada.id,
      channelId: match.id,
      clientId: 'event-e1',
      sentAt: Timestamp.fromMillis(stage.now()),
    },
  ]);
  expect(await digestOf(bora)).toMatchObject({
    last: { kind: 'event', excerpt: '' },
    arrivals: [{}],
  });
});

describe('a reported message', () => {
  const { capture, remove } = steps.reportTargets.message;

  it('can be copied by a member of the chat, also after an unmatch, and by nobody else', async () => {
    await say(ada, 'Rude words', 'rude');
    await stage.call(ada, matchingOperations.unmatch, { matchId: match.id });
    expect(await capture(backend, `${match.id}_rude`, bora)).toEqual({
      authorId: ada.id,
      text: 'Rude words',
    });
    expect(await capture(backend, `${match.id}_rude`, await stage.addMember())).toBeNull();
    expect(await capture(backend, match.id, bora)).toBeNull();
  });

  it('loses its words in the chat and in both digests when it is removed', async () => {
    await say(ada, 'Rude words', 'rude');
    await remove(backend, `${match.id}_rude`);
    const remains = [await transcript(), await digestOf(ada), await digestOf(bora)];
    expect(remains).toMatchObject([
      [{ kind: 'removed' }],
      { last: { kind: 'removed' } },
      { last: { kind: 'removed' } },
    ]);
    expect(JSON.stringify(remains)).not.toContain('Rude words');
  });
});

it('a member exports their own messages only', async () => {
  await say(ada, 'Selam');
  await say(bora, 'Merhaba');
  const { content } = await steps.exportData(backend, ada.id).messages();
  expect(content).toMatchObject([{ text: 'Selam' }]);
});

it('a deleted member’s messages lose their sender, and go when the other member leaves too', async () => {
  const erase = async ({ id }) => {
    await changeProfile(backend, id, () => ({ status: 'deleted' }));
    await steps.erase(backend, id);
  };
  await say(ada, 'Selam');
  await say(bora, 'Merhaba');
  await erase(ada);
  expect(await transcript()).toMatchObject([
    { text: 'Selam', senderId: null },
    { senderId: bora.id },
  ]);
  expect(await digestOf(ada)).toBeUndefined();
  await erase(bora);
  expect(await transcript()).toEqual([]);
});

it('the chat that a deleted member leaves can be removed, by its reader alone', async () => {
  const readers = async () => (await db.doc(`matches/${match.id}`).get()).get('listedFor');
  await say(ada, 'Selam');
  await changeProfile(backend, ada.id, () => ({ status: 'deleted' }));
  await stage.call(await stage.addMember(), matchingOperations.unmatch, { matchId: match.id });
  expect(await readers()).toEqual([bora.id]);
  await stage.call(bora, matchingOperations.unmatch, { matchId: match.id });
  expect(await readers()).toEqual([]);
  expect(await digestOf(bora)).toBeUndefined();
});
