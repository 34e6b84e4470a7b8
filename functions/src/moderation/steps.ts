import { exportDoc, pagesOf, type Steps } from '../runtime';
import { NO_SUBJECT } from './audit';
import { auditLog, conductRecords } from './collections';

export const steps: Steps = {
  async erase({ db }, memberId) {
    const blanks = {
      subjectId: NO_SUBJECT,
      moderatorId: { moderatorId: null },
    };
    for (const [field, blank] of Object.entries(blanks)) {
      for await (const page of pagesOf(auditLog(db).where(field, '==', memberId))) {
        await Promise.all(page.map(({ ref }) => ref.update(blank)));
      }
    }
    await conductRecords(db).doc(memberId).delete();
  },

  exportData: ({ db }, memberId) => ({
    moderatorDecisions: exportDoc(conductRecords(db).doc(memberId), ({ sanctions }) => sanctions),
  }),
};
