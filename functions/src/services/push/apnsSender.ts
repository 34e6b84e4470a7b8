import { APP_ID, SECOND } from '@bahane/domain';
import { Notification, Provider, type ProviderOptions, type ProviderToken } from '@parse/node-apn';
import { warn } from 'firebase-functions/logger';
import type { OutgoingPush, PushOutcome, PushSender } from './pushSender';

const DEAD_TOKEN: unknown[] = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

type Hosts = Record<'sandbox' | 'production', ProviderOptions>;
const APPLE: Hosts = { sandbox: { production: false }, production: { production: true } };

const notificationOf = ({ id, kind, path, title, body, staleAt }: OutgoingPush) =>
  new Notification({
    topic: APP_ID,
    pushType: 'alert',
    collapseId: id,
    threadId: path,
    expiry: Math.floor(staleAt / SECOND),
    alert: { title, body },
    sound: 'default',
    // expo-notifications hands the app only what lies under `body`.
    payload: { body: { kind, path } },
  });

export function apnsSender(token: ProviderToken, hosts = APPLE): PushSender {
  const sandbox = new Provider({ ...hosts.sandbox, token });
  const production = new Provider({ ...hosts.production, token });

  async function sendOne(push: OutgoingPush): Promise<PushOutcome> {
    const provider = push.to.sandbox ? sandbox : production;
    const [failure] = (await provider.send(notificationOf(push), push.to.token)).failed;
    if (!failure) return 'sent';
    if (DEAD_TOKEN.includes(failure.response?.reason)) return 'gone';
    warn('APNs refused a push', { reason: failure.response?.reason ?? failure.error?.message });
    return 'refused';
  }

  return { send: (pushes) => Promise.all(pushes.map(sendOne)) };
}
