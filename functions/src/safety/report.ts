import { istanbulDay, Refusal, safetyOperations } from '@bahane/domain';
import { commitIfUnchanged, fingerprint, operation } from '../runtime';
import { reports } from './collections';

export const report = operation(safetyOperations.report, async (backend, caller, complaint) => {
  const { db, clock, steps } = backend;
  const [target] = steps.flatMap(
    ({ reportTargets }) => reportTargets?.[complaint.targetType] ?? [],
  );
  const content = await target?.capture(backend, complaint.targetId, caller);
  if (!content) throw new Refusal('not-found');

  // The same complaint twice in a day is one report.
  const id = fingerprint(backend, caller.id, istanbulDay(clock.now()), JSON.stringify(complaint));
  await commitIfUnchanged(db, async (change) => {
    if (await change.read(reports(db).doc(id))) return;
    change.set(reports(db).doc(id), {
      ...complaint,
      id,
      reporterId: caller.id,
      authorId: content.authorId,
      copy: { text: content.text, hasPhoto: false },
      status: 'open',
      createdAt: clock.now(),
    });
  });
});
