import type { ChatDigest, Message, MessageContent } from '@bahane/domain';
import type { Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import { collection } from '../runtime';

export type StoredMessage = MessageContent &
  Pick<Message, 'senderId'> & { channelId: string; clientId: string; sentAt: Timestamp };

export const messages = collection<StoredMessage>('channels/{id}/messages');
export const chatDigests = collection<ChatDigest>('inboxes/{id}/chats');
/** Under the `messageKey` of their message. */
export const chatPhotos = collection<{ senderId: string; channelId: string; webp: Buffer }>(
  'chatPhotos',
);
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

export const photosFrom = (db: Firestore, senderId: string) =>
  chatPhotos(db).where('senderId', '==', senderId);

/** A message's place in the chat, without what it said. */
export const withoutContent = ({
  senderId,
  channelId,
  clientId,
  sentAt,
}: StoredMessage): StoredMessage => ({ kind: 'removed', senderId, channelId, clientId, sentAt });
