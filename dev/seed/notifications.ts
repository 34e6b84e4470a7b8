import { randomUUID } from 'node:crypto';
import { notificationsOperations, type PushContent } from '@bahane/domain';
import { pick, sortBy } from 'es-toolkit';
import { SENT_PUSHES, type SentPush } from '../functions/fakePushService';
import type { Stage } from './stage';

/** All that has been sent to one phone, oldest first. */
export async function pushesSentTo(
  { db }: Pick<Stage, 'db'>,
  token: string,
): Promise<PushContent[]> {
  const { docs } = await db.collection(SENT_PUSHES).where('to.token', '==', token).get();
  const sent = docs.map((doc) => doc.data() as SentPush);
  return sortBy(sent, ['sentAt']).map((push) => pick(push, ['kind', 'path', 'title', 'body']));
}

/** Registers one more phone for a member. */
export async function addPhone(stage: Pick<Stage, 'call' | 'db'>, member: { id: string }) {
  const token = randomUUID();
  const address = { token, platform: 'ios', sandbox: true } as const;
  await stage.call(member, notificationsOperations.registerDevice, address);
  return { token, pushes: () => pushesSentTo(stage, token) };
}
