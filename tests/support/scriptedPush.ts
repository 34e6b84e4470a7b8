import type { OutgoingPush, PushOutcome } from '@bahane/functions/src/services/push/pushSender';
import { beforeEach } from 'vitest';

/** A push service in memory, for `useStage({ push })`, that can be told how to answer a token. */
export function useScriptedPush() {
  const sent: OutgoingPush[] = [];
  const answers = new Map<string, PushOutcome>();
  const outcomeOf = ({ to }: OutgoingPush) => answers.get(to.token) ?? 'sent';
  beforeEach(() => {
    sent.length = 0;
    answers.clear();
  });
  return {
    sent,
    answers,
    send(pushes: OutgoingPush[]) {
      sent.push(...pushes.filter((push) => outcomeOf(push) === 'sent'));
      return Promise.resolve(pushes.map(outcomeOf));
    },
  };
}
