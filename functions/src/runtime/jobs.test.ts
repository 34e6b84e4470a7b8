import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { runAll } from './jobs';

it('runs a few jobs at a time, and all of them though the first ones fail', async () => {
  const crowding = [];
  let running = 0;
  const jobs = range(7).map((index) => async () => {
    crowding.push(++running);
    await setImmediate();
    running--;
    if (index < 3) throw new Error(`Job ${index}`);
  });
  await expect(runAll({}, jobs, 3)).rejects.toThrow(/Job 0.*Job 1.*Job 2/);
  expect([crowding.length, Math.max(...crowding)]).toEqual([7, 3]);
});
