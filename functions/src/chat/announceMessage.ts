import { chatPath, idSchema, type Language, type Match } from '@bahane/domain';
import { z } from 'zod/v3';
import { matches } from '../matching';
import { queueNotice } from '../notifications';
import { commitIfUnchanged, type Backend, type Change } from '../runtime';
import { messageOf, messages, type StoredMessage } from './collections';
import { recordMessage } from './recordMessage';

const SENT_A_PHOTO: Record<Language, string> = { tr: 'Bir fotoğraf gönderdi', en: 'Sent a photo' };

const throttleSchema = z.object({ channelId: idSchema, clientId: idSchema });

/** Records a text or a photo, and pushes it to the member who has not read it. */
export async function recordAndPush(
  backend: Backend,
  change: Change,
  match: Match,
  message: StoredMessage,
): Promise<void> {
  const readerIds = await recordMessage(change, match, messageOf(message));
  const sender = message.senderId && match.members[message.senderId];
  if (!sender) return;
  queueNotice(backend, change, readerIds, {
    kind: 'message',
    path: chatPath(match.id),
    senderId: sender.id,
    text: (language) => ({
      title: sender.displayName,
      body: message.kind === 'text' ? message.text : SENT_A_PHOTO[language],
    }),
  });
}

/** Follows up a message that a client wrote, which the sender's throttle document names. */
export function announceMessage(backend: Backend, throttle: unknown): Promise<void> {
  const { db } = backend;
  const { channelId, clientId } = throttleSchema.parse(throttle);
  return commitIfUnchanged(db, async (change) => {
    const [match, message] = await Promise.all([
      change.read(matches(db).doc(channelId)),
      change.read(messages(db, channelId).doc(clientId)),
    ]);
    if (match && message?.kind === 'text') await recordAndPush(backend, change, match, message);
  });
}
