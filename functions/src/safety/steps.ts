import { isListing } from '@bahane/domain';
import { pick, without } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { changeEach, commitIfUnchanged, readAll, type Steps } from '../runtime';
import { blockedIdsOf, editSeparations, readBlockList } from './blocks';
import { blockLists, reportPhotos, reports, separations } from './collections';

const reportsBy = (db: Firestore, memberId: string) =>
  reports(db).where('reporterId', '==', memberId);

async function eraseBlocks(db: Firestore, memberId: string) {
  for (const otherId of await blockedIdsOf(db, memberId)) {
    await commitIfUnchanged(db, async (change) => {
      // The other member may have been erased in the meantime.
      if (!(await change.read(separations(db).doc(otherId)))) return;
      const members = (await readBlockList(change, otherId)).filter(({ id }) => id !== memberId);
      change.set(blockLists(db).doc(otherId), { members });
      await editSeparations(change, otherId, (ids) => without(ids, memberId));
    });
  }
  // Last, since a run that was cut short finds the others through them.
  await db
    .batch()
    .delete(blockLists(db).doc(memberId))
    .delete(separations(db).doc(memberId))
    .commit();
}

function eraseReportsAbout(db: Firestore, memberId: string) {
  return changeEach(reports(db).where('authorId', '==', memberId), (change, report, ref) => {
    if (isListing(report.targetType)) return change.update(ref, { authorId: null });
    change.delete(ref);
    change.delete(reportPhotos(db).doc(report.id));
  });
}

/** Someone who leaves because of abuse still has their report decided. */
function anonymiseReportsBy(db: Firestore, memberId: string) {
  return changeEach(reportsBy(db, memberId), (change, _, ref) => {
    change.update(ref, { reporterId: null, detail: '' });
  });
}

export const steps: Steps = {
  async erase({ db }, memberId) {
    await eraseBlocks(db, memberId);
    await eraseReportsAbout(db, memberId);
    await anonymiseReportsBy(db, memberId);
  },

  async exportData({ db }, memberId) {
    const blocked = (await blockLists(db).doc(memberId).get()).data()?.members ?? [];
    const filed = await readAll(reportsBy(db, memberId));
    return {
      blockedMembers: blocked.map((member) => pick(member, ['displayName', 'blockedAt'])),
      reports: filed.map((report) =>
        pick(report, ['targetType', 'reason', 'detail', 'status', 'createdAt']),
      ),
    };
  },
};
