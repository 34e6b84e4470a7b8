import { chatPath } from '@bahane/domain';
import { addMatch } from '../seed/matching';
import type { Scenario } from './scenario';

export const realTimeChat = {
  check: 5,
  title: 'Real-time chat',
  steps: 'Open A and B side by side and send a message from one. The other shows it within 2 s.',
  async load(stage) {
    const a = await stage.addMember({ displayName: 'Ada' });
    const b = await stage.addMember({ displayName: 'Bora' });
    const path = chatPath((await addMatch(stage, a, b)).id);
    return { A: { memberId: a.id, path }, B: { memberId: b.id, path } };
  },
} satisfies Scenario;

export const chatScenarios: Scenario[] = [realTimeChat];
