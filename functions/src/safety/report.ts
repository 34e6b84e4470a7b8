import { istanbulDay, Refusal, safetyOperations } from '@bahane/domain';
import { photos } from '../account';
import { commitIfUnchanged, fingerprint, operation } from '../runtime';
import { reportPhotos, reports } from './collections';
import { reportTargetFor } from './reportTargets';

export const report = operation(safetyOperations.report, async (backend, caller, complaint) => {
  const { db, clock } = backend;
  const content = await reportTargetFor(backend, complaint.targetType).capture(
    backend,
    complaint.targetId,
    caller,
  );
  if (!content) throw new Refusal('not-found');
  const profilePhoto = content.photoId ? await photos(db).doc(content.photoId).get() : null;
  const webp = content.photo ?? profilePhoto?.data()?.full;

  // The same complaint twice in a day is one report.
  const id = fingerprint(backend, caller.id, istanbulDay(clock.now()), JSON.stringify(complaint));
  await commitIfUnchanged(db, async (change) => {
    if (await change.read(reports(db).doc(id))) return;
    change.set(reports(db).doc(id), {
      ...complaint,
      id,
      reporterId: caller.id,
      authorId: content.authorId,
      copy: { text: content.text, hasPhoto: webp !== undefined },
      status: 'open',
      createdAt: clock.now(),
    });
    if (webp) change.set(reportPhotos(db).doc(id), { webp });
  });
});
