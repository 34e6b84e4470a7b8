import { sortBy } from 'es-toolkit/array/sortBy';
import { takeRight } from 'es-toolkit/array/takeRight';
import { unionBy } from 'es-toolkit/array/unionBy';
import { excerptOf } from '../notifications';
import type { Message } from './message';

/** One more than a badge can show. */
export const MAX_UNREAD_KEPT = 100;

type Arrival = Pick<Message, 'id' | 'sentAt'>;

export interface LastMessage extends Arrival, Pick<Message, 'kind'> {
  excerpt: string;
  isOwn: boolean;
}

/** `inboxes/{uid}/chats/{matchId}`: one member's row for one chat. */
export interface ChatDigest {
  /** The read mark. The member writes it, and the next two with it. */
  readUpTo?: number;
  /** Lets a query find the unread chats, however old. */
  hasUnread?: boolean;
  /** The mark was made with "Seen" off, so the rules keep the digest from the other member. */
  isPrivate?: boolean;
  last?: LastMessage;
  /** Listed, not counted, so that a message that is recorded twice or late still counts once. */
  arrivals?: Arrival[];
}

export function unreadIn({ arrivals = [], readUpTo = 0 }: ChatDigest): Arrival[] {
  return arrivals.filter(({ sentAt }) => sentAt > readUpTo);
}

/** Firestore's order: by time, then by id. */
const isBefore = (a: Arrival, b: Arrival) =>
  a.sentAt === b.sentAt ? a.id < b.id : a.sentAt < b.sentAt;

/** The digest once it knows of a message. Messages may come in any order, and more than once. */
export function digestWith(digest: ChatDigest, message: Message, ownerId: string): ChatDigest {
  const { id, sentAt, kind } = message;
  const isOwn = message.senderId === ownerId;
  const excerpt = kind === 'text' ? excerptOf(message.text) : '';
  const arrivals = unionBy(
    digest.arrivals ?? [],
    isOwn ? [] : [{ id, sentAt }],
    (arrival) => arrival.id,
  );
  const unread = sortBy(unreadIn({ ...digest, arrivals }), ['sentAt', 'id']);
  return {
    ...digest,
    last:
      digest.last && isBefore(message, digest.last)
        ? digest.last
        : { id, sentAt, kind, excerpt, isOwn },
    arrivals: takeRight(unread, MAX_UNREAD_KEPT),
    hasUnread: unread.length > 0,
  };
}
