import { limitAsync } from 'es-toolkit';
import type { Backend } from './backend';

export const CADENCES = { everyMinute: '* * * * *', everyHour: '0 * * * *' } as const;
export type Cadence = keyof typeof CADENCES;

/** Scheduled work. Runs can overlap, repeat or be missed, so a job looks at what is due. */
export type Job = (backend: Backend) => Promise<void>;

const JOBS_AT_ONCE = 20;

/** One job's failure stops no other, and is still reported. */
export async function runAll(backend: Backend, jobs: Job[], atOnce = JOBS_AT_ONCE): Promise<void> {
  const run = limitAsync((job: Job) => job(backend), atOnce);
  const outcomes = await Promise.allSettled(jobs.map(run));
  const errors = outcomes.flatMap((outcome): unknown[] =>
    outcome.status === 'rejected' ? [outcome.reason] : [],
  );
  if (errors.length > 0) throw new AggregateError(errors, `A job failed: ${errors.join('; ')}`);
}
