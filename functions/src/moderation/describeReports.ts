import { summaryOf, type Profile, type QueuedReport, type ReportedMember } from '@bahane/domain';
import { compact, memoize } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { readProfiles } from '../account';
import type { StoredReport } from '../safety';
import { conductRecords } from './collections';

async function reportedMemberOf(db: Firestore, profile: Profile): Promise<ReportedMember> {
  const record = (await conductRecords(db).doc(profile.id).get()).data();
  const { status, role, language } = profile;
  return {
    ...summaryOf(profile),
    status,
    role,
    language,
    sanctionCount: record?.sanctions.length ?? 0,
  };
}

/** Adds the people involved, as they are now. Names are looked up, so none is stored in a report. */
export async function describeReports(
  reports: StoredReport[],
  db: Firestore,
): Promise<QueuedReport[]> {
  const people = await readProfiles(
    db,
    compact(reports.flatMap(({ reporterId, authorId }) => [reporterId, authorId])),
  );
  const present = (id: string | null) => {
    const profile = people.get(id ?? '');
    return profile && profile.status !== 'deleted' ? profile : null;
  };
  const describeAuthor = memoize((profile: Profile) => reportedMemberOf(db, profile));

  return Promise.all(
    reports.map(async ({ reporterId, authorId, authorAddress, purgeAt: _, ...report }) => {
      const [reporter, author] = [present(reporterId), present(authorId)];
      return {
        ...report,
        reporter: reporter && summaryOf(reporter),
        author: author && (await describeAuthor(author)),
        canBarAddress: !author && authorAddress !== undefined,
      };
    }),
  );
}
