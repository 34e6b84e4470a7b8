import { randomUUID } from 'node:crypto';
import { notificationsOperations, type PushContent } from '@bahane/domain';
import { pick, sortBy } from 'es-toolkit';
import { SENT_PUSHES, type SentPush } from '../functions/fakePushService';
import type { Stage } from './stage';

/** Registers one more phone for a member. `pushes()` is all that it has been sent, oldest first. */
export async function addPhone({ call, db }: Pick<Stage, 'call' | 'db'>, member: { id: string }) {
  const token = randomUUID();
  await call(member, notificationsOperations.registerDevice, {
    token,
    platform: 'ios',
    sandbox: true,
  });
  return {
    token,
    async pushes(): Promise<PushContent[]> {
      const { docs } = await db.collection(SENT_PUSHES).where('to.token', '==', token).get();
      const sent = sortBy(
        docs.map((doc) => doc.data() as SentPush),
        ['sentAt'],
      );
      return sent.map((push) => pick(push, ['kind', 'path', 'title', 'body']));
    },
  };
}
