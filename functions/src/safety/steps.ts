import { pick, without } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { changeEach, commitIfUnchanged, exportDoc, exportRows, type Steps } from '../runtime';
import { blockedIdsOf, editSeparations, readBlockList } from './blocks';
import { blockLists, reports, separations } from './collections';
import { eraseReportsAbout, inheritReports } from './evidence';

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

/** Someone who leaves because of abuse still has their report decided. */
function anonymiseReportsBy(db: Firestore, memberId: string) {
  return changeEach(reportsBy(db, memberId), (change, _, ref) => {
    change.update(ref, { reporterId: null, detail: '' });
  });
}

export const steps: Steps = {
  async profileChanged(backend, change, { before, after }) {
    if (!before) await inheritReports(backend, change, after.id);
  },

  async erase(backend, memberId) {
    await eraseBlocks(backend.db, memberId);
    await eraseReportsAbout(backend, memberId);
    await anonymiseReportsBy(backend.db, memberId);
  },

  exportData: ({ db }, memberId) => ({
    blockedMembers: exportDoc(blockLists(db).doc(memberId), ({ members }) =>
      members.map((member) => pick(member, ['displayName', 'blockedAt'])),
    ),
    reports: exportRows(reportsBy(db, memberId), (report) =>
      pick(report, ['targetType', 'reason', 'detail', 'status', 'createdAt']),
    ),
  }),
};
