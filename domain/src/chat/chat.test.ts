import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  digestWith,
  historyOf,
  MAX_UNREAD_KEPT,
  MESSAGES_PER_PAGE as PAGE,
  messageTextSchema,
  openerTopics,
  unreadIn,
  withNewestPage,
  withOlderPage,
  type ChatDigest,
  type Message,
} from '.';

const message = (n: number, senderId = 'bora'): Message => ({
  id: `m${n}`,
  kind: 'text',
  text: `Message ${n}`,
  senderId,
  sentAt: n,
});
const digestOf = (messages: Message[], start: ChatDigest = {}) =>
  messages.reduce((digest, next) => digestWith(digest, next, 'ada'), start);

describe('a digest', () => {
  it('is the same in whatever order, and however often, its messages are recorded', () => {
    const chat = range(1, 13).map((n) => ({
      ...message(n, n % 3 ? 'bora' : 'ada'),
      sentAt: Math.ceil(n / 2),
    }));
    const deliveries = fc.shuffledSubarray([...chat, ...chat], { minLength: 2 * chat.length });
    fc.assert(
      fc.property(deliveries, fc.nat(7), (shuffled, readUpTo) => {
        expect(digestOf(shuffled, { readUpTo })).toEqual(digestOf(chat, { readUpTo }));
      }),
      { seed: 1 },
    );
  });

  it('counts only what the other member sent after the read mark', () => {
    const digest = digestOf([message(1), message(2), message(3, 'ada')], { readUpTo: 1 });
    expect(unreadIn(digest)).toEqual([{ id: 'm2', sentAt: 2 }]);
    expect(digest.last).toMatchObject({ excerpt: 'Message 3', isOwn: true });
  });

  it('stays small however many messages go unread', () => {
    expect(digestOf(range(1, 500).map((n) => message(n))).arrivals).toHaveLength(MAX_UNREAD_KEPT);
  });
});

describe('a history', () => {
  const pageUpTo = (newest: number) =>
    range(newest, Math.max(newest - PAGE, 0), -1).map((n) => message(n));

  it('never has a gap or a repeat, whatever arrives or loads', () => {
    const steps = fc.array(fc.oneof(fc.constant('older' as const), fc.nat(2 * PAGE)));
    fc.assert(
      fc.property(fc.nat(4 * PAGE), steps, (atFirst, happenings) => {
        let total = atFirst;
        let history = historyOf(pageUpTo(total));
        for (const step of happenings) {
          const oldest = history.messages.at(-1);
          if (step !== 'older') history = withNewestPage(history, pageUpTo((total += step)));
          else if (oldest) history = withOlderPage(history, oldest.id, pageUpTo(oldest.sentAt - 1));

          const times = history.messages.map(({ sentAt }) => sentAt);
          expect(times).toEqual(range(total, total - times.length, -1));
          expect(history.hasOlder || times.length === total).toBe(true);
        }
      }),
      { seed: 1 },
    );
  });

  it('keeps the messages that slide out of the newest page', () => {
    expect(withNewestPage(historyOf(pageUpTo(100)), pageUpTo(101)).messages).toHaveLength(PAGE + 1);
  });

  it('ignores an older page that was asked for before it started over', () => {
    const restarted = withNewestPage(historyOf(pageUpTo(100)), pageUpTo(200));
    expect(withOlderPage(restarted, 'm71', pageUpTo(70))).toBe(restarted);
  });
});

it.each([
  ['  selam \n\n\n\n naber ', 'selam \n\n naber'],
  ['ş'.repeat(1000), 'ş'.repeat(1000)],
  ['ş'.repeat(1001), undefined],
  [' \n\u200b ', undefined],
])('a message is tidied, and then has 1 to 1,000 characters (%#)', (typed, sent) => {
  expect(messageTextSchema.safeParse(typed).data).toBe(sent);
});

it('openers come from what the two share, and there is always one', () => {
  expect(
    openerTopics({ methods: ['espresso', 'pourOver'], tasteNotes: ['nutty'], mood: null }),
  ).toEqual(['espresso', 'nutty', 'lastCup']);
  expect(openerTopics({ methods: [], tasteNotes: [], mood: null })).toEqual(['lastCup']);
});
