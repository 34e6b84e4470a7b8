import { isListing, Refusal, REPORT_IS_REPEAT_WITHIN, safetyOperations } from '@bahane/domain';
import { photos } from '../account';
import {
  addressKeyOf,
  commitIfUnchanged,
  fingerprint,
  operation,
  type Backend,
  type Change,
} from '../runtime';
import { reportPhotos, reports } from './collections';
import { reportTargetFor } from './reportTargets';

/** Null for a repeat. The reports of one complaint are numbered, so two at once want one id. */
async function nextIdFor(backend: Backend, change: Change, complaint: string) {
  for (let number = 1; ; number++) {
    const id = fingerprint(backend, complaint, String(number));
    const earlier = await change.read(reports(backend.db).doc(id));
    if (!earlier) return id;
    if (backend.clock.now() - earlier.createdAt < REPORT_IS_REPEAT_WITHIN) return null;
  }
}

export const report = operation(safetyOperations.report, async (backend, caller, complaint) => {
  const { db, clock } = backend;
  const { targetType, targetId } = complaint;
  const content = await reportTargetFor(backend, targetType).capture(backend, targetId, caller);
  if (!content) throw new Refusal('not-found');
  const { authorId } = content;
  const authorAddress =
    authorId && !isListing(targetType) && (await addressKeyOf(backend, authorId));
  const profilePhoto = content.photoId ? await photos(db).doc(content.photoId).get() : null;
  const webp = content.photo ?? profilePhoto?.data()?.full;

  await commitIfUnchanged(db, async (change) => {
    const id = await nextIdFor(backend, change, JSON.stringify([caller.id, complaint]));
    if (!id) return;
    change.set(reports(db).doc(id), {
      ...complaint,
      id,
      reporterId: caller.id,
      authorId,
      ...(authorAddress && { authorAddress }),
      copy: { text: content.text, hasPhoto: webp !== undefined },
      status: 'open',
      createdAt: clock.now(),
    });
    if (webp) change.set(reportPhotos(db).doc(id), { webp });
  });
});
