import {
  CHATS_AT_FIRST,
  MAX_UNREAD_KEPT,
  MESSAGES_PER_PAGE,
  type ChatDigest,
  type Message,
} from '@bahane/domain';
import { liveList, liveQuery } from '../runtime';

type Digest = ChatDigest & { id: string };

export const latestDigests = liveList<Digest>('latestDigests', CHATS_AT_FIRST, (memberId) => ({
  path: `inboxes/${memberId}/chats`,
  orderBy: [['last.sentAt', 'desc']],
}));

export const unreadDigests = liveQuery<Digest[]>(
  'unreadDigests',
  (listener, { documents, memberId }) =>
    documents.watchList(
      {
        path: `inboxes/${memberId}/chats`,
        where: [['hasUnread', '==', true]],
        limit: MAX_UNREAD_KEPT,
      },
      listener,
    ),
);

export const digestPath = (memberId: string, matchId: string) =>
  `inboxes/${memberId}/chats/${matchId}`;

/** Takes a `digestPath`. */
export const liveDigest = liveQuery<ChatDigest | null, string>(
  'digest',
  (listener, { documents }, path) => documents.watch(path, listener),
);

export const newestMessages = liveQuery<Message[], string>(
  'newestMessages',
  (listener, { documents }, matchId) =>
    documents.watchList(
      {
        path: `channels/${matchId}/messages`,
        orderBy: [['sentAt', 'desc']],
        limit: MESSAGES_PER_PAGE,
      },
      listener,
    ),
);
