import type { Message } from '@bahane/domain';

/** Each call rejects with a Refusal or a Failure. None is queued for later. */
export interface Messages {
  /** Creates the message unless its id is already there. */
  send(senderId: string, message: { id: string; matchId: string; text: string }): Promise<void>;
  /** Newest first. */
  pageBefore(matchId: string, message: Pick<Message, 'id' | 'sentAt'>): Promise<Message[]>;
  markRead(
    memberId: string,
    matchId: string,
    mark: { readUpTo: number; hasUnread: boolean; isPrivate: boolean },
  ): Promise<void>;
}

declare module '../runtime/ports' {
  interface Ports {
    messages: Messages;
  }
}
