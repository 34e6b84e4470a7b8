import { MATCHES_LISTED, MESSAGES_PER_PAGE, type ChatDigest, type Message } from '@bahane/domain';
import { liveQuery } from '../runtime';

export const ownDigests = liveQuery<(ChatDigest & { id: string })[]>(
  'ownDigests',
  (listener, { documents, memberId }) =>
    documents.watchList({ path: `inboxes/${memberId}/chats`, limit: MATCHES_LISTED }, listener),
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
