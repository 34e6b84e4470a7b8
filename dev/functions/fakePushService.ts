import type { OutgoingPush, PushSender } from '@bahane/functions/src/services/push/pushSender';
import type { Firestore } from 'firebase-admin/firestore';

export const SENT_PUSHES = 'devSentPushes';

export interface SentPush extends OutgoingPush {
  /** By the real clock, whatever the server's has been set to. */
  sentAt: number;
}

/** Stands for Apple and Google. It files pushes in the emulator, where every process can see them. */
export function fakePushService(db: Firestore): PushSender {
  return {
    async send(pushes) {
      const sentAt = performance.timeOrigin + performance.now();
      const batch = db.batch();
      for (const push of pushes)
        batch.create(db.collection(SENT_PUSHES).doc(), { ...push, sentAt });
      await batch.commit();
      return pushes.map(() => 'sent');
    },
  };
}
