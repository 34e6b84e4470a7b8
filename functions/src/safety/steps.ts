import { isListing } from '@bahane/domain';
import { pick, without } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { commitIfUnchanged, pagesOf, readAll, type Steps } from '../runtime';
import { blockedIdsOf, editSeparations, readBlockList } from './blocks';
import { blockLists, reportPhotos, reports, separations } from './collections';

const reportsBy = (db: Firestore, memberId: string) =>
  reports(db).where('reporterId', '==', memberId);

async function eraseBlocks(db: Firestore, memberId: string) {
  for (const otherId of await blockedIdsOf(db, memberId)) {
    await commitIfUnchanged(db, async (change) => {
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

async function eraseReportsAbout(db: Firestore, memberId: string) {
  for await (const page of pagesOf(reports(db).where('authorId', '==', memberId))) {
    const batch = db.batch();
    for (const report of page) {
      if (isListing(report.data().targetType)) batch.update(report.ref, { authorId: null });
      else batch.delete(report.ref).delete(reportPhotos(db).doc(report.id));
    }
    await batch.commit();
  }
}

/** Someone who leaves because of abuse still has their report decided. */
async function anonymiseReportsBy(db: Firestore, memberId: string) {
  for await (const page of pagesOf(reportsBy(db, memberId))) {
    const batch = db.batch();
    for (const { ref } of page) batch.update(ref, { reporterId: null, detail: '' });
    await batch.commit();
  }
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
