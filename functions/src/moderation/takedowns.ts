import { Refusal, type Report, type ReportSubject } from '@bahane/domain';
import { error as logError } from 'firebase-functions/logger';
import { runAll, type Backend, type Change, type Job } from '../runtime';
import { reportTargetFor } from '../safety';
import { takedowns } from './collections';

async function takeDown(backend: Backend, id: string, { targetType, targetId }: ReportSubject) {
  try {
    await reportTargetFor(backend, targetType).remove(backend, targetId);
  } catch (error) {
    const isGoneAlready = error instanceof Refusal && error.code === 'not-found';
    if (!isGoneAlready) throw error;
  }
  await takedowns(backend.db).doc(id).delete();
}

/** Content comes down only once its decision has landed. The order stays until it has. */
export function orderTakedown(
  backend: Backend,
  change: Change,
  { id, targetType, targetId }: Report,
): void {
  const subject = { targetType, targetId };
  change.set(takedowns(backend.db).doc(id), subject);
  change.afterCommit(() => takeDown(backend, id, subject).catch(logError));
}

export const finishTakedowns: Job = async (backend) => {
  const { docs } = await takedowns(backend.db).get();
  await runAll(
    backend,
    docs.map((order) => () => takeDown(backend, order.id, order.data())),
  );
};
