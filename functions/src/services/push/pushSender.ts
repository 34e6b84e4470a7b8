import type { PushAddress, PushContent } from '@bahane/domain';

export interface OutgoingPush extends PushContent {
  to: PushAddress;
  /** A phone shows one push per id, so a repeat after a crash replaces the first. */
  id: string;
  staleAt: number;
}

/** `refused` is worth another try; `gone` is a token that will never work again. */
export type PushOutcome = 'sent' | 'refused' | 'gone';

export interface PushSender {
  /** The outcome of each push, in order. */
  send(pushes: OutgoingPush[]): Promise<PushOutcome[]>;
}
