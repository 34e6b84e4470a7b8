import { Timestamp } from 'firebase-admin/firestore';
import { readActiveMatch } from '../matching';
import type { Backend, Change } from '../runtime';
import { messageOf, messages, type StoredMessage } from './collections';
import { recordMessage } from './recordMessage';

interface EventCard {
  matchId: string;
  senderId: string;
  eventId: string;
}

/** Puts an event in the sender's active chat, once. It sends no push: the invitation has its own. */
export async function postEventCard(
  { db, clock }: Backend,
  change: Change,
  { matchId, senderId, eventId }: EventCard,
): Promise<void> {
  const ref = messages(db, matchId).doc(`event-${eventId}`);
  const [match, posted] = await Promise.all([
    readActiveMatch(db, matchId, senderId),
    change.read(ref),
  ]);
  if (!match || posted) return;

  const sentAt = Timestamp.fromMillis(clock.now());
  const card: StoredMessage = {
    kind: 'event',
    eventId,
    senderId,
    channelId: matchId,
    clientId: ref.id,
    sentAt,
  };
  change.set(ref, card);
  await recordMessage(change, match, messageOf(card));
}
