import { ERASURE_DELAY } from '@bahane/domain';
import { profiles, readAll, runAll, type Backend, type Job } from '../runtime';

const MEMBERS_PER_RUN = 20;

async function erase(backend: Backend, memberId: string) {
  for (const steps of [...backend.steps].reverse()) await steps.erase?.(backend, memberId);
}

/** The deleted Profile is the job's only state. It goes last, so a run that is cut short resumes. */
export const eraseDeletedMembers: Job = async (backend) => {
  const due = profiles(backend.db).where('deletedAt', '<=', backend.clock.now() - ERASURE_DELAY);
  const members = await readAll(due.limit(MEMBERS_PER_RUN));
  await runAll(
    backend,
    members.map(
      ({ id }) =>
        () =>
          erase(backend, id),
    ),
  );
};
