import { NOTICE_GROUP_OF, type Clock } from '@bahane/domain';
import { chunk } from 'es-toolkit';
import type { Message, Messaging, SendResponse } from 'firebase-admin/messaging';
import { warn } from 'firebase-functions/logger';
import type { OutgoingPush, PushOutcome, PushSender } from './pushSender';

const MAX_MESSAGES_PER_CALL = 500;

function messageOf(
  { to, id, kind, path, title, body, staleAt }: OutgoingPush,
  now: number,
): Message {
  return {
    token: to.token,
    notification: { title, body },
    data: { kind, path },
    android: {
      priority: 'high',
      ttl: Math.max(0, staleAt - now),
      notification: { channelId: NOTICE_GROUP_OF[kind], tag: id },
    },
  };
}

function outcomeOf({ error }: SendResponse): PushOutcome {
  if (!error) return 'sent';
  if (error.code === 'messaging/registration-token-not-registered') return 'gone';
  warn('FCM refused a push', { reason: error.code });
  return 'refused';
}

export function fcmSender(messaging: Messaging, clock: Clock = Date): PushSender {
  return {
    async send(pushes) {
      const messages = pushes.map((push) => messageOf(push, clock.now()));
      const calls = chunk(messages, MAX_MESSAGES_PER_CALL).map((some) => messaging.sendEach(some));
      return (await Promise.all(calls)).flatMap(({ responses }) => responses.map(outcomeOf));
    },
  };
}
