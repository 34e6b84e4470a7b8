import { chatPath, idSchema } from '@bahane/domain';
import { z } from 'zod/v3';
import { matches } from '../matching';
import { queueNotice } from '../notifications';
import { commitIfUnchanged, type Backend } from '../runtime';
import { messageOf, messages } from './collections';
import { recordMessage } from './recordMessage';

const throttleSchema = z.object({ channelId: idSchema, clientId: idSchema });

/** Follows up a message that a client wrote, which the sender's throttle document names. */
export function announceMessage(backend: Backend, throttle: unknown): Promise<void> {
  const { db } = backend;
  const { channelId, clientId } = throttleSchema.parse(throttle);
  return commitIfUnchanged(db, async (change) => {
    const [match, message] = await Promise.all([
      change.read(matches(db).doc(channelId)),
      change.read(messages(db, channelId).doc(clientId)),
    ]);
    if (!match || message?.kind !== 'text') return;

    const readerIds = await recordMessage(change, match, messageOf(message));
    const sender = message.senderId && match.members[message.senderId];
    if (!sender) return;
    queueNotice(backend, change, readerIds, {
      kind: 'message',
      path: chatPath(match.id),
      senderId: sender.id,
      text: () => ({ title: sender.displayName, body: message.text }),
    });
  });
}
