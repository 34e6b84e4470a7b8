import type { PushAddress } from '@bahane/domain';
import { error as logError } from 'firebase-functions/logger';
import type { OutgoingPush, PushOutcome, PushSender } from './pushSender';

/** Sends each push by its platform's service. One service's outage does not stop the other. */
export function phonePush(senders: Record<PushAddress['platform'], PushSender>): PushSender {
  return {
    async send(pushes) {
      const outcomes = new Map<OutgoingPush, PushOutcome | undefined>();
      const sending = Object.entries(senders).map(async ([platform, sender]) => {
        const own = pushes.filter(({ to }) => to.platform === platform);
        const answers = await sender.send(own);
        own.forEach((push, index) => outcomes.set(push, answers[index]));
      });
      await Promise.all(sending.map((one) => one.catch(logError)));
      return pushes.map((push) => outcomes.get(push) ?? 'refused');
    },
  };
}
