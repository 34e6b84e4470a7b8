import { selectOwnProfile } from '@bahane/app/src/core/account';
import {
  chatApi,
  digestPath,
  draftChanged,
  followChat,
  liveDigest,
  markRead,
  selectChats,
  selectDraft,
  selectHistory,
  selectUnreadChatCount,
  sendDraft,
  sendMessage,
} from '@bahane/app/src/core/chat';
import { Failure } from '@bahane/app/src/core/runtime';
import {
  accountOperations,
  AUTO_RESEND_WITHIN,
  MESSAGE_RATE,
  MESSAGES_PER_PAGE,
} from '@bahane/domain';
import { chatDigests, messages, messageThrottles } from '@bahane/functions/src/chat/collections';
import { readAll } from '@bahane/functions/src/runtime';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { addMessages, numberedLines } from '../../../dev/seed/chat';
import { addMatch } from '../../../dev/seed/matching';
import { openPhone } from '../../support/phone';
import { useStage } from '../../support/stage';

const stage = useStage();
let ada, bora, match, phone;

beforeEach(async () => {
  [ada, bora] = [await stage.addMember(), await stage.addMember()];
  match = await addMatch(stage, ada, bora);
});

const history = () => selectHistory(phone.state(), match.id);
const stored = async () =>
  (await readAll(messages(stage.db, match.id).orderBy('sentAt'))).map(({ text }) => text);
const unsent = () => phone.until(({ outbox }) => outbox.find(({ status }) => status === 'failed'));
const allConfirmed = () => phone.until(({ outbox }) => outbox.length === 0);

async function openChat() {
  phone = await openPhone(stage, ada);
  const close = phone.dispatch(followChat(match.id));
  await phone.until(history);
  return close;
}

function send(text) {
  phone.dispatch(draftChanged({ matchId: match.id, text }));
  phone.dispatch(sendDraft(match.id));
}

describe('sending', () => {
  it('messages typed in a burst arrive tidied and in order', async () => {
    await openChat();
    for (const text of [' bir ', '  ', 'iki', 'üç']) send(text);
    await allConfirmed();
    expect(await stored()).toEqual(['bir', 'iki', 'üç']);
  });

  it('send, lose the connection, retry twice, reconnect: exactly one message', async () => {
    await openChat();
    send('Selam');
    await phone.setOnline(false);
    const [entry] = phone.state().outbox;
    phone.dispatch(sendMessage(entry));
    phone.dispatch(sendMessage(await unsent()));
    await phone.setOnline(true);
    await allConfirmed();
    expect(await stored()).toEqual(['Selam']);
  });

  it('a retry after a reply that was lost does not double the message', async () => {
    (await openChat())();
    const { send: deliver } = phone.ports.messages;
    vi.spyOn(phone.ports.messages, 'send').mockImplementationOnce(async (...message) => {
      await deliver(...message);
      throw new Failure('slow');
    });
    send('Selam');
    phone.dispatch(sendMessage(await unsent()));
    await phone.until(({ outbox }) => outbox[0].status === 'sent');
    expect(await stored()).toEqual(['Selam']);
  });

  it('a member can write from two phones in turn', async () => {
    await openChat();
    const tablet = await openPhone(stage, ada);
    for (const [index, { ports }] of [phone, tablet, phone].entries()) {
      await ports.messages.send(ada.id, {
        id: `m${index}`,
        matchId: match.id,
        text: String(index),
      });
    }
    expect(await stored()).toEqual(['0', '1', '2']);
  });

  it('a restart keeps the draft and the page, and turns a message on its way into an unsent one', async () => {
    await addMessages(stage, match, numberedLines(match, 3, stage.now()));
    await openChat();
    vi.spyOn(phone.ports.messages, 'send').mockReturnValueOnce(new Promise(() => {}));
    send('Selam');
    phone.dispatch(draftChanged({ matchId: match.id, text: 'Bir de' }));
    await phone.restart();
    expect(selectDraft(phone.state(), match.id)).toBe('Bir de');
    expect(history().messages).toHaveLength(3);
    phone.dispatch(sendMessage(await unsent()));
    await expect.poll(stored).toContain('Selam');
  });

  it('an old unsent message waits for the member, though the connection returns', async () => {
    await openChat();
    await phone.setOnline(false);
    send('Kapıdayım');
    stage.clock.advance(AUTO_RESEND_WITHIN);
    await phone.setOnline(true);
    expect(phone.state().outbox).toMatchObject([{ status: 'failed' }]);
  });

  it('a message over the rate says so, and goes once the window has passed', async () => {
    const fillWindow = (since) =>
      messageThrottles(stage.db).doc(ada.id).set({ count: MESSAGE_RATE.max, since });
    await openChat();
    await fillWindow(Timestamp.now());
    send('Selam');
    expect(await unsent()).toMatchObject({ problem: { code: 'rate-limited' } });
    await fillWindow(Timestamp.fromMillis(0));
    phone.dispatch(sendMessage(await unsent()));
    await allConfirmed();
    expect(await stored()).toEqual(['Selam']);
  });
});

it('history opens on one page and pages back to the start, through messages of the same instant', async () => {
  const lines = numberedLines(match, 2.5 * MESSAGES_PER_PAGE, 0).map((line) => ({
    ...line,
    sentAt: stage.now() + 123,
  }));
  const written = await addMessages(stage, match, lines);
  await openChat();
  expect(history().messages).toHaveLength(MESSAGES_PER_PAGE);
  while (history().hasOlder)
    await phone.dispatch(chatApi.endpoints.loadOlderMessages.initiate(match.id)).unwrap();
  expect(
    history()
      .messages.map(({ id }) => id)
      .sort(),
  ).toEqual(written.map(({ id }) => id).sort());
});

it('offline, the list and the chat stay, and reading clears the badge and is told to the server later', async () => {
  const sentAt = stage.now();
  await addMessages(stage, match, [{ senderId: bora.id, text: 'Selam', sentAt }], 1);
  await openChat();
  await phone.until(selectUnreadChatCount);
  await phone.restart(() => phone.setOnline(false));
  phone.dispatch(followChat(match.id));
  phone.dispatch(markRead(match.id, sentAt));
  expect(selectChats(phone.state())).toMatchObject([
    { last: { excerpt: 'Selam' }, unreadCount: 0 },
  ]);
  expect(history().messages).toHaveLength(1);

  await phone.setOnline(true);
  await expect
    .poll(() => readAll(chatDigests(stage.db, ada.id)))
    .toMatchObject([{ readUpTo: sentAt }]);
});

it('with "Seen" off, a read never reaches the other phone, though it was already listening', async () => {
  await openChat();
  const boras = await openPhone(stage, bora);
  const path = digestPath(ada.id, match.id);
  const receipt = () => liveDigest.select(boras.state(), path);
  boras.dispatch(liveDigest.watch(path));
  phone.dispatch(markRead(match.id, 1));
  await boras.until(() => receipt().data?.readUpTo === 1);

  await stage.call(ada, accountOperations.editProfile, { hidesSeen: true });
  await phone.until((state) => selectOwnProfile(state)?.hidesSeen);
  phone.dispatch(markRead(match.id, 2));
  await boras.until(() => receipt().problem);
  expect(receipt()).toMatchObject({ data: { readUpTo: 1 }, problem: { code: 'forbidden' } });
});
