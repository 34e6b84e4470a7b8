import { delay } from 'es-toolkit';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { Change } from './change';

const MAX_ATTEMPTS = 25;
const FIRST_BACKOFF_MS = 20;
const MAX_BACKOFF_MS = 800;

const LOST_RACE: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

const lostRace = (error: unknown) =>
  error instanceof Error && 'code' in error && LOST_RACE.includes(error.code);

/**
 * Runs `decide` and commits its writes, starting over when another call got there first. Unlike
 * a transaction it takes no locks, so a rush on one document cannot time out waiting for them.
 */
export async function commitIfUnchanged<Result>(
  db: Firestore,
  decide: (change: Change) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const change = new Change(db);
    const result = await decide(change);
    const effects = await change.commit().catch((error: unknown) => {
      if (attempt === MAX_ATTEMPTS || !lostRace(error)) throw error;
    });
    if (effects) {
      await Promise.all(effects.map((effect) => effect()));
      return result;
    }
    await delay(Math.random() * Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** attempt));
  }
}
