import { isListing, moderationOperations, Refusal, RESOLVED_REPORT_LIFETIME } from '@bahane/domain';
import { compact } from 'es-toolkit';
import { barAddress } from '../account';
import { queueNotice } from '../notifications';
import { commitIfUnchanged, operation, profiles } from '../runtime';
import { deleteReport, keepReportUntil, reports } from '../safety';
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
      const { targetType: about, authorId, authorAddress, reporterId, copy } = report;
      if (authorId === moderator.id) throw new Refusal('own-case');
      const author = authorId ? await change.read(profiles(db).doc(authorId)) : undefined;
      // Only its author's erasure puts an end on a report that is still open.
      const hasLeft = author?.status === 'deleted' || report.purgeAt !== undefined;

      if (hasLeft && !isListing(about)) deleteReport(change, report);
      else {
        change.update(reports(db).doc(reportId), { status: 'resolved' });
        keepReportUntil(change, report, clock.now() + RESOLVED_REPORT_LIFETIME);
      }

      const alsoRemoved = alsoRemove && (action === 'warn' || action === 'suspend');
      if (action !== 'dismiss') {
        const contentRemoved = action === 'remove' || alsoRemoved;
        const sanction = { action, about, contentRemoved, reason, at: clock.now() };
        if (author && !hasLeft) await imposeSanction(backend, change, author, sanction);
        else if (action === 'suspend' && authorAddress) barAddress(backend, change, authorAddress);
        else if (action !== 'remove') throw new Refusal('no-author');
        if (contentRemoved) orderTakedown(backend, change, report);
      }
      audit(backend, change, {
        action,
        about,
        alsoRemoved,
        label: copy.text,
        reason,
        subjectId: authorId,
        moderatorId: moderator.id,
        // Their erasure may already have been through the log.
        ...(hasLeft && NO_SUBJECT),
      });
      queueNotice(
        backend,
        change,
        compact([reporterId]),
        reportOutcomeNotice(action !== 'dismiss'),
      );
    }),
);
