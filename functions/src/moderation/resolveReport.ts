import { moderationOperations, Refusal, RESOLVED_REPORT_LIFETIME } from '@bahane/domain';
import { compact } from 'es-toolkit';
import { queueNotice } from '../notifications';
import { commitIfUnchanged, operation, profiles, purgedAt } from '../runtime';
import { reportPhotos, reports } from '../safety';
import { audit, NO_SUBJECT } from './audit';
import { reportOutcomeNotice } from './notices';
import { imposeSanction } from './sanctions';
import { orderTakedown } from './takedowns';

export const resolveReport = operation(
  moderationOperations.resolveReport,
  (backend, moderator, { reportId, action, reason, alsoRemove }) =>
    commitIfUnchanged(backend.db, async (change) => {
      const { db, clock } = backend;
      const report = await change.read(reports(db).doc(reportId));
      if (report?.status !== 'open') throw new Refusal('already-decided');
      const { targetType: about, authorId, reporterId, copy } = report;
      if (authorId === moderator.id) throw new Refusal('own-case');

      const expiry = purgedAt(clock.now() + RESOLVED_REPORT_LIFETIME);
      change.update(reports(db).doc(reportId), { status: 'resolved', ...expiry });
      if (copy.hasPhoto) change.update(reportPhotos(db).doc(reportId), { ...expiry });

      const alsoRemoved = alsoRemove && (action === 'warn' || action === 'suspend');
      if (action !== 'dismiss') {
        const contentRemoved = action === 'remove' || alsoRemoved;
        await imposeSanction(backend, change, authorId, {
          action,
          about,
          contentRemoved,
          reason,
          at: clock.now(),
        });
        if (contentRemoved) orderTakedown(backend, change, report);
      }
      // Their erasure may already have been through the log.
      const author = authorId ? await change.read(profiles(db).doc(authorId)) : undefined;
      audit(backend, change, {
        action,
        about,
        alsoRemoved,
        label: copy.text,
        reason,
        subjectId: authorId,
        moderatorId: moderator.id,
        ...(author?.status === 'deleted' && NO_SUBJECT),
      });
      queueNotice(
        backend,
        change,
        compact([reporterId]),
        reportOutcomeNotice(action !== 'dismiss'),
      );
    }),
);
