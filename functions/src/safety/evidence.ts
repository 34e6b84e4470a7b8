import { EVIDENCE_OUTLIVES_ACCOUNT_BY, isListing, type Report } from '@bahane/domain';
import { FieldValue } from 'firebase-admin/firestore';
import {
  addressKeyOf,
  changeEach,
  profiles,
  purgedAt,
  type Backend,
  type Change,
} from '../runtime';
import { reportPhotos, reports } from './collections';

/** Sets when a report and its photo go. With null they stay. */
export function keepReportUntil(change: Change, { id, copy }: Report, time: number | null): void {
  const purgeAt = time === null ? FieldValue.delete() : purgedAt(time).purgeAt;
  change.update(reports(change.db).doc(id), { purgeAt });
  if (copy.hasPhoto) change.merge(reportPhotos(change.db).doc(id), { purgeAt });
}

export function deleteReport(change: Change, { id }: Report): void {
  change.delete(reports(change.db).doc(id));
  change.delete(reportPhotos(change.db).doc(id));
}

/** An open report waits for its decision, or deleting an account would be a way to escape it. */
export async function eraseReportsAbout({ db, clock }: Backend, memberId: string): Promise<void> {
  const leftAt = (await profiles(db).doc(memberId).get()).data()?.deletedAt ?? clock.now();
  await changeEach(reports(db).where('authorId', '==', memberId), (change, report, ref) => {
    const isPersonal = !isListing(report.targetType);
    if (isPersonal && report.status === 'resolved') return deleteReport(change, report);
    change.update(ref, { authorId: null });
    if (isPersonal) keepReportUntil(change, report, leftAt + EVIDENCE_OUTLIVES_ACCOUNT_BY);
  });
}

/** Whoever signs up again before the decision answers for the report with their new account. */
export async function inheritReports(
  backend: Backend,
  change: Change,
  memberId: string,
): Promise<void> {
  const addressKey = await addressKeyOf(backend, memberId);
  if (!addressKey) return;
  const { docs } = await reports(backend.db).where('authorAddress', '==', addressKey).get();
  for (const { ref } of docs) {
    const report = await change.read(ref);
    if (report?.status !== 'open') continue;
    const targetId = report.targetType === 'member' ? memberId : report.targetId;
    change.update(ref, { authorId: memberId, targetId });
    keepReportUntil(change, report, null);
  }
}
