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

type TextMessage = Parameters<Messages['send']>[1];

export function firestoreMessages(db: Firestore): Messages {
  const messagesOf = (channelId: string) => collection(db, 'channels', channelId, 'messages');
  /** The throttle's count as this phone's last message left it. */
  let lastCount: number | undefined;

  /** Creates a message if it is absent, and returns the new count. Given a count, it reads nothing. */
  function commit(
    senderId: string,
    { id: clientId, matchId: channelId, text }: TextMessage,
    knownCount?: number,
  ) {
    const message = doc(messagesOf(channelId), clientId);
    const throttle = doc(db, 'messageThrottles', senderId);
    let count = knownCount ?? 0;

    // A plain write would wait out a lost connection unseen, and land whenever it returned.
    const committing = runTransaction(db, async (transaction) => {
      if (knownCount === undefined) {
        const [sent, counted] = await Promise.all([
          transaction.get(message),
          transaction.get(throttle),
        ]);
        if (sent.exists()) return undefined;
        count = Number(counted.get('count') ?? 0);
      }
      const isWindowOpen = count > 0 && count < MESSAGE_RATE.max;
      const window = isWindowOpen ? { count: count + 1 } : { count: 1, since: serverTimestamp() };
      transaction.set(throttle, { ...window, channelId, clientId }, { merge: true });
      transaction.set(message, {
        kind: 'text',
        text,
        senderId,
        channelId,
        clientId,
        sentAt: serverTimestamp(),
      });
      return window.count;
    });
    return promptly(committing).catch((error: unknown) => {
      throw error instanceof Refusal && count >= MESSAGE_RATE.max
        ? new Refusal('rate-limited')
        : error;
    });
  }

  return {
    async send(senderId, message) {
      const readIfDenied = (error: unknown) => {
        if (error instanceof Refusal) return commit(senderId, message);
        throw error;
      };
      // Most messages need one round trip. The rules deny a repeat or a stale count, and only
      // then is it worth reading: twice, since a try that timed out can land just after the read.
      lastCount = await commit(senderId, message, lastCount)
        .catch(readIfDenied)
        .catch(readIfDenied);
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

    markRead: (memberId, matchId, mark) =>
      commitNow(db, (transaction) =>
        transaction.set(doc(db, 'inboxes', memberId, 'chats', matchId), mark, { merge: true }),
      ),
  };
}
