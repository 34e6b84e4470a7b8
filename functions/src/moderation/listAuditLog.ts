import { moderationOperations } from '@bahane/domain';
import { compact } from 'es-toolkit';
import { readProfiles } from '../account';
import { operation } from '../runtime';
import { auditLog } from './collections';
import { readPage } from './readPage';

export const listAuditLog = operation(
  moderationOperations.listAuditLog,
  async ({ db }, _caller, { after }) => {
    const { rows: entries, next } = await readPage(auditLog(db), ['createdAt', 'desc'], after);
    const people = await readProfiles(
      db,
      compact(entries.flatMap(({ subjectId, moderatorId }) => [subjectId, moderatorId])),
    );
    const nameOf = (id: string | null) => people.get(id ?? '')?.displayName ?? null;
    const rows = entries.map(({ subjectId, moderatorId, purgeAt: _, ...entry }) => ({
      ...entry,
      subjectName: nameOf(subjectId),
      moderatorName: nameOf(moderatorId),
    }));
    return { rows, next };
  },
);
