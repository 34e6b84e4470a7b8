import {
  MINUTE,
  startOfIstanbulDay,
  type ChatHistory,
  type Message,
  type MessageContent,
} from '@bahane/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { selectMemberId, type State } from '../runtime';
import { selectHistory } from './history';
import type { OutboxEntry } from './outbox';

/** One sender's messages with shorter pauses than this are drawn as one run. */
const RUN_PAUSE = 5 * MINUTE;

export interface MessageRow {
  kind: 'message';
  key: string;
  message: Message;
  isOwn: boolean;
  /** Until the listener has shown the message. */
  outgoing?: OutboxEntry;
  endsRun: boolean;
  isNewest: boolean;
}

export type TimelineRow =
  MessageRow | { kind: 'day'; key: string; at: number } | { kind: 'beginning'; key: string };

const contentOf = (outgoing: OutboxEntry): MessageContent =>
  outgoing.kind === 'text'
    ? { kind: 'text', text: outgoing.text }
    : { kind: 'photo', blur: '', aspectRatio: 1 };

const dayOf = ({ sentAt }: Message) => startOfIstanbulDay(sentAt);

const continues = (message: Message, next: Message) =>
  next.senderId === message.senderId &&
  next.sentAt - message.sentAt < RUN_PAUSE &&
  dayOf(next) === dayOf(message);

/** The same object for as long as it says the same, so that a new message redraws two rows. */
const messageRow = weakMapMemoize(
  (message: Message, memberId: string, next?: Message, outgoing?: OutboxEntry): MessageRow => ({
    kind: 'message',
    key: message.id,
    message,
    outgoing,
    isOwn: message.senderId === memberId,
    endsRun: !next || !continues(message, next),
    isNewest: !next,
  }),
);

/** A chat from top to bottom. Loading older messages only adds rows above: no row moves or changes. */
export function timelineOf(
  { messages, hasOlder }: ChatHistory,
  outbox: OutboxEntry[],
  memberId: string,
): TimelineRow[] {
  const entries: Pick<MessageRow, 'message' | 'outgoing'>[] = messages
    .map((message) => ({ message }))
    .reverse();
  for (const outgoing of differenceBy(outbox, messages, ({ id }) => id)) {
    // The server has not given it a time yet, but that time will be the latest.
    const sentAt = Math.max(outgoing.askedAt, entries.at(-1)?.message.sentAt ?? 0);
    entries.push({
      outgoing,
      message: { id: outgoing.id, ...contentOf(outgoing), senderId: memberId, sentAt },
    });
  }

  const rows: TimelineRow[] = hasOlder ? [] : [{ kind: 'beginning', key: ':beginning' }];
  entries.forEach(({ message, outgoing }, index) => {
    const previous = entries[index - 1]?.message;
    const day = dayOf(message);
    if (previous ? dayOf(previous) !== day : !hasOlder)
      rows.push({ kind: 'day', key: `:${day}`, at: day });
    rows.push(messageRow(message, memberId, entries[index + 1]?.message, outgoing));
  });
  return rows;
}

export const selectTimeline = createSelector(
  [
    selectHistory,
    (state: State) => state.outbox,
    selectMemberId,
    (_: State, matchId: string) => matchId,
  ],
  (history, outbox, memberId, matchId) =>
    history &&
    timelineOf(
      history,
      outbox.filter((entry) => entry.matchId === matchId),
      memberId,
    ),
);
