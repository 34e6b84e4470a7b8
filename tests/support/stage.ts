import { randomUUID } from 'node:crypto';
import { Refusal } from '@bahane/domain';
import { afterAll, beforeEach } from 'vitest';
import { openStage } from '../../dev/seed/stage';

/** A Thursday, 12:00 in İstanbul. */
export const NOON = Date.parse('2027-01-07T09:00:00Z');

/** One test file's own server and project. Each test starts with no data, at noon. */
export function useStage(overrides: Parameters<typeof openStage>[0] = {}) {
  let now = NOON;
  const clock = {
    now: () => now,
    set: (time: number) => (now = time),
    advance: (ms: number) => (now += ms),
  };
  const stage = openStage({ projectId: `demo-${randomUUID().slice(0, 8)}`, clock, ...overrides });
  beforeEach(async () => {
    clock.set(NOON);
    await stage.wipe();
  });
  afterAll(() => stage.close());
  return { ...stage, clock };
}

/** A call's refusal code, or 'ok'. Any other error fails the test. */
export function outcomeOf(call: Promise<unknown>) {
  return call.then(
    () => 'ok',
    (error) => (error instanceof Refusal ? error.code : Promise.reject(error)),
  );
}
