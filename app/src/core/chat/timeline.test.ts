import { MINUTE, type Message } from '@bahane/domain';
import { expect, it } from 'vitest';
import type { OutboxEntry } from './outbox';
import { timelineOf } from './timeline';

const MIDNIGHT = Date.parse('2027-01-07T21:00:00Z');

const said = (id: string, minutes: number, senderId = 'bora'): Message => ({
  id,
  kind: 'text',
  text: id,
  senderId,
  sentAt: MIDNIGHT + minutes * MINUTE,
});
const pending: OutboxEntry = {
  id: 'own',
  matchId: 'm',
  kind: 'text',
  text: 'own',
  status: 'sending',
  askedAt: 0,
};
const rowsOf = (oldestFirst: Message[], { hasOlder = false, outbox = [] as OutboxEntry[] } = {}) =>
  timelineOf({ messages: [...oldestFirst].reverse(), hasOlder }, outbox, 'ada');

it('starts a new day, and a new run, at midnight in İstanbul', () => {
  expect(rowsOf([said('a', -2), said('b', -1), said('c', 0)])).toMatchObject([
    { kind: 'beginning' },
    { kind: 'day' },
    { key: 'a', endsRun: false },
    { key: 'b', endsRun: true },
    { kind: 'day', at: MIDNIGHT },
    { key: 'c', isNewest: true },
  ]);
});

it('puts a message without a server time last, and not in 1970, whatever the phone’s clock says', () => {
  expect(rowsOf([said('a', 10)], { hasOlder: true, outbox: [pending] })).toMatchObject([
    { key: 'a' },
    { key: 'own', isOwn: true, message: { sentAt: MIDNIGHT + 10 * MINUTE } },
  ]);
});

it('shows a message once while it is both in the outbox and in the history', () => {
  const rows = rowsOf([said('own', 1, 'ada')], { hasOlder: true, outbox: [pending] });
  expect(rows).toMatchObject([{ key: 'own', outgoing: undefined }]);
});

it('leaves every row as it was when older messages load', () => {
  const chat = [said('a', -1), said('b', 1), said('c', 2), said('d', 3, 'ada')];
  const before = rowsOf(chat.slice(2), { hasOlder: true });
  expect(rowsOf(chat).slice(-before.length)).toEqual(before);
});
