import { HOUR, MAX_MESSAGE_LENGTH, MESSAGE_RATE } from '@bahane/domain';
import { doc, setDoc, Timestamp } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { activeChat, CHANNEL, sendMessage } from './chatWrites';
import { isAllowed, openRules } from './harness';
import { OTHER, OWNER } from './row';

const rules = await openRules('chat-writes');

async function canSend(options, documents = {}) {
  await rules.given({ ...activeChat, ...documents });
  return isAllowed(sendMessage(rules.as.owner, options));
}

describe('a message', () => {
  it.each([
    ['Turkish letters', 'ş'.repeat(MAX_MESSAGE_LENGTH)],
    ['emoji', '🫘'.repeat(MAX_MESSAGE_LENGTH / 2)],
  ])('may be as long as the app allows, in %s', async (_, text) => {
    expect(await canSend({ message: { text } })).toBe(true);
  });

  it.each([
    ['is too long', { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['is blank', { text: ' \n ' }],
    ['is not text', { text: ['Selam'] }],
    ['poses as the other member’s', { senderId: OTHER }],
    ['poses as a card', { kind: 'event' }],
    ['has a field of its own', { photoId: 'p1' }],
    ['sets its own time', { sentAt: Timestamp.fromMillis(0) }],
    ['names another channel', { channelId: 'match-2' }],
    ['names another id', { clientId: 'm2' }],
  ])('is denied if it %s', async (_, message) => {
    expect(await canSend({ message })).toBe(false);
  });

  it('is denied under an id that a report could not name', async () => {
    expect(await canSend({ ids: ['a_b'] })).toBe(false);
  });

  it.each(['suspended', 'deleted'])(
    'is denied from a %s account whose token still lives',
    async (status) => {
      expect(await canSend({}, { [`profiles/${OWNER}`]: { status } })).toBe(false);
    },
  );
});

describe('the throttle', () => {
  const { max, windowMs } = MESSAGE_RATE;
  // The emulator's clock cannot be set, so a window that must be open starts in the future.
  const open = Timestamp.fromMillis(Date.now() + HOUR);
  const after = (count, since) => ({
    [`messageThrottles/${OWNER}`]: { count, since, channelId: CHANNEL, clientId: 'm0' },
  });

  it('must be written with exactly one new message', async () => {
    expect(await canSend({ throttle: null })).toBe(false);
    expect(await canSend({ throttle: null }, after(1, open))).toBe(false);
    expect(await canSend({ ids: ['m1', 'm2'] })).toBe(false);
    expect(await canSend({ ids: [] })).toBe(false);
  });

  it('counts up to the limit of a window and no further', async () => {
    expect(await canSend({ throttle: { count: max, since: open } }, after(max - 1, open))).toBe(
      true,
    );
    expect(await canSend({ throttle: { count: max + 1, since: open } }, after(max, open))).toBe(
      false,
    );
    expect(await canSend({ throttle: { count: 5, since: open } }, after(5, open))).toBe(false);
  });

  it('starts over only once the window has passed', async () => {
    expect(await canSend({}, after(max, Timestamp.now()))).toBe(false);
    expect(await canSend({}, after(max, Timestamp.fromMillis(Date.now() - windowMs)))).toBe(true);
  });
});

it('a member moves their read mark, and nothing else in their digest', async () => {
  const path = `inboxes/${OWNER}/chats/${CHANNEL}`;
  const merge = (fields) => isAllowed(setDoc(doc(rules.as.owner, path), fields, { merge: true }));
  await rules.given({ ...activeChat, [path]: { last: { excerpt: 'Selam' } } });
  expect(await merge({ readUpTo: 5 })).toBe(true);
  expect(await merge({ readUpTo: 'all' })).toBe(false);
  expect(await merge({ readUpTo: 6, last: { excerpt: 'Forged' } })).toBe(false);
});

it('a read mark clears the unread flag only if it reaches the last arrival', async () => {
  const path = `inboxes/${OWNER}/chats/${CHANNEL}`;
  const merge = (fields) => isAllowed(setDoc(doc(rules.as.owner, path), fields, { merge: true }));
  const arrivals = [{ sentAt: 5 }, { sentAt: 6 }];
  await rules.given({ ...activeChat, [path]: { arrivals, hasUnread: true } });
  expect(await merge({ readUpTo: 5, hasUnread: false })).toBe(false);
  expect(await merge({ readUpTo: 5, hasUnread: true })).toBe(true);
  expect(await merge({ readUpTo: 6, hasUnread: 'no' })).toBe(false);
  expect(await merge({ readUpTo: 6, hasUnread: false })).toBe(true);
});
