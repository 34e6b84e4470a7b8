import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '../runtime';

export type OutgoingMessage = { id: string; matchId: string } & (
  | { kind: 'text'; text: string }
  /** Base64 JPEG. */
  | { kind: 'photo'; photo: string }
);

/** An own message that the chat's listener has not shown yet. */
export type OutboxEntry = OutgoingMessage & {
  status: 'sending' | 'sent' | 'failed';
  /** When the member last asked for it to go. */
  askedAt: number;
  problem?: Problem;
};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: (): OutboxEntry[] => [],
  reducers: {
    queued(outbox, { payload }: PayloadAction<OutgoingMessage & { askedAt: number }>) {
      const entry: OutboxEntry = { ...payload, status: 'sending', problem: undefined };
      const place = outbox.findIndex(({ id }) => id === entry.id);
      outbox[place === -1 ? outbox.length : place] = entry;
    },
    sent(outbox, { payload: id }: PayloadAction<string>) {
      for (const entry of outbox) if (entry.id === id) entry.status = 'sent';
    },
    /** Stops the whole queue, so that no message overtakes the one that failed. */
    failed(outbox, { payload: problem }: PayloadAction<Problem>) {
      for (const entry of outbox) {
        if (entry.status === 'sending') Object.assign(entry, { status: 'failed', problem });
      }
    },
    removed: (outbox, { payload: ids }: PayloadAction<string[]>) =>
      outbox.some(({ id }) => ids.includes(id))
        ? outbox.filter(({ id }) => !ids.includes(id))
        : outbox,
  },
});

declare module '../runtime/context' {
  interface State {
    outbox: OutboxEntry[];
  }
}
