import { AUDIT_ENTRY_LIFETIME, type AuditEntry } from '@bahane/domain';
import { purgedAt, type Change } from '../runtime';
import type { Services } from '../services';
import { auditLog } from './collections';

type Decision = Pick<AuditEntry, 'action' | 'about' | 'moderatorId'> &
  Partial<Pick<AuditEntry, 'alsoRemoved' | 'label' | 'reason' | 'subjectId'>>;

/** All that an entry could say of a member who has deleted their account. */
export const NO_SUBJECT = { subjectId: null, label: '', reason: '' };

/** Logs a decision in the commit that makes it, so there is never one without the other. */
export function audit(
  { db, clock, random }: Pick<Services, 'db' | 'clock' | 'random'>,
  change: Change,
  decision: Decision,
): void {
  const entry = {
    id: random.id(),
    alsoRemoved: false,
    label: '',
    reason: '',
    subjectId: null,
    ...decision,
    createdAt: clock.now(),
  };
  change.set(auditLog(db).doc(entry.id), {
    ...entry,
    ...purgedAt(entry.createdAt + AUDIT_ENTRY_LIFETIME),
  });
}
