import type {
  ModerationCursor,
  ModerationPage,
  QueueEntry,
  QueueItems,
  QueueKind,
} from '@bahane/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { describeClaims, pendingClaims } from '../business';
import { pendingBrands, pendingCoffees } from '../catalogue';
import { reports } from '../safety';
import { pendingVenues, venueOf } from '../spots';
import { describeReports } from './describeReports';
import { readPage } from './readPage';

interface Queue<Kind extends QueueKind> {
  /** How many wait that came in after `since`. */
  count(db: Firestore, since: number): Promise<number>;
  list(db: Firestore, after?: ModerationCursor | null): Promise<ModerationPage<QueueEntry<Kind>>>;
}

function queue<Kind extends QueueKind, Doc extends { createdAt: number }>(
  kind: Kind,
  waiting: (db: Firestore) => Query<Doc, Doc>,
  describe: (docs: Doc[], db: Firestore) => QueueItems[Kind][] | Promise<QueueItems[Kind][]>,
): Queue<Kind> {
  return {
    count: async (db, since) =>
      (await waiting(db).where('createdAt', '>', since).count().get()).data().count,
    async list(db, after) {
      const { rows, next } = await readPage(waiting(db), ['createdAt', 'asc'], after);
      return { rows: (await describe(rows, db)).map((item) => ({ kind, item })), next };
    },
  };
}

export const QUEUES: { [Kind in QueueKind]: Queue<Kind> } = {
  report: queue('report', (db) => reports(db).where('status', '==', 'open'), describeReports),
  venue: queue('venue', pendingVenues, (venues) => venues.map(venueOf)),
  coffee: queue('coffee', pendingCoffees, (coffees) => coffees),
  brand: queue('brand', pendingBrands, (brands) => brands),
  claim: queue('claim', pendingClaims, describeClaims),
};

export async function countWaiting(db: Firestore, since = 0): Promise<Record<QueueKind, number>> {
  const counts = Object.entries(QUEUES).map(
    async ([kind, one]) => [kind, await one.count(db, since)] as const,
  );
  return Object.fromEntries(await Promise.all(counts)) as Record<QueueKind, number>;
}
