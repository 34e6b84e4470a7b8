import { MESSAGE_RATE, MESSAGES_PER_PAGE, Refusal, type Message } from '@bahane/domain';
import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  type Firestore,
} from 'firebase/firestore';
import type { Messages } from '../../core/chat';
import { promptly } from './errors';
import { commitNow, plain } from './firestoreDocuments';

interface Throttle {
  count: number;
  since: Timestamp;
}

export function firestoreMessages(db: Firestore): Messages {
  const messagesOf = (channelId: string) => collection(db, 'channels', channelId, 'messages');

  return {
    async send(senderId, { id: clientId, matchId: channelId, text }) {
      const message = doc(messagesOf(channelId), clientId);
      const throttle = doc(db, 'messageThrottles', senderId);
      let isWindowFull = false;

      // A plain write would wait out a lost connection unseen, and be denied when sent again.
      const sending = runTransaction(db, async (transaction) => {
        const [sent, counted] = await Promise.all([
          transaction.get(message),
          transaction.get(throttle),
        ]);
        if (sent.exists()) return;
        const { count = 0, since } = (counted.data() ?? {}) as Partial<Throttle>;
        isWindowFull = count >= MESSAGE_RATE.max;
        const window =
          since && !isWindowFull
            ? { count: count + 1, since }
            : { count: 1, since: serverTimestamp() };
        transaction.set(throttle, { ...window, channelId, clientId });
        transaction.set(message, {
          kind: 'text',
          text,
          senderId,
          channelId,
          clientId,
          sentAt: serverTimestamp(),
        });
      });
      await promptly(sending).catch((error: unknown) => {
        throw error instanceof Refusal && isWindowFull ? new Refusal('rate-limited') : error;
      });
    },

    async pageBefore(matchId, { id, sentAt }) {
      const older = query(
        messagesOf(matchId),
        orderBy('sentAt', 'desc'),
        orderBy(documentId(), 'desc'),
        startAfter(Timestamp.fromMillis(sentAt), id),
        limit(MESSAGES_PER_PAGE),
      );
      return (await promptly(getDocsFromServer(older))).docs.map(plain) as Message[];
    },

    markRead: (memberId, matchId, readUpTo) =>
      commitNow(db, (transaction) =>
        transaction.set(
          doc(db, 'inboxes', memberId, 'chats', matchId),
          { readUpTo },
          { merge: true },
        ),
      ),
  };
}
