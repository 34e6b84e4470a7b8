import type { ChatDigest, Message, MessageContent } from '@bahane/domain';
import type { Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import { collection } from '../runtime';

export type StoredMessage = MessageContent &
  Pick<Message, 'senderId'> & { channelId: string; clientId: string; sentAt: Timestamp };

export const messages = collection<StoredMessage>('channels/{id}/messages');
export const chatDigests = collection<ChatDigest>('inboxes/{id}/chats');
/** One per member, who must write it together with each message. */
export const messageThrottles = collection<object>('messageThrottles');

export const messageOf = (stored: StoredMessage): Message => ({
  ...stored,
  id: stored.clientId,
  sentAt: stored.sentAt.toMillis(),
});

export const messagesFrom = (db: Firestore, senderId: string) =>
  db.collectionGroup('messages').where('senderId', '==', senderId) as Query<
    StoredMessage,
    StoredMessage
  >;
