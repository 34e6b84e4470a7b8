import { DAY } from '../kernel';
import type { ReportTargetType } from '../safety';
import type { ReportAction } from './conduct';
import type { ReviewVerdict, SubmissionKind } from './queue';

export const AUDIT_ENTRY_LIFETIME = 730 * DAY;

export type AuditAction =
  ReportAction | 'approve' | 'correct' | 'reject' | 'lift' | 'grant' | 'revoke';

export function auditActionOf(verdict: ReviewVerdict<unknown>): AuditAction {
  if (verdict.status === 'rejected') return 'reject';
  return verdict.corrections ? 'correct' : 'approve';
}

/** `auditLog/{id}`: one decision. Deleting its subject's account leaves only what was done, and when. */
export interface AuditEntry {
  id: string;
  action: AuditAction;
  /** Whether the content came down along with a warning or a suspension. */
  alsoRemoved: boolean;
  about: ReportTargetType | SubmissionKind;
  /** The item's name, or the reported text. */
  label: string;
  reason: string;
  /** The member whose conduct or role was decided. */
  subjectId: string | null;
  /** Null for the operator's script, and for a moderator who has deleted their account. */
  moderatorId: string | null;
  createdAt: number;
}

export interface AuditRow extends Omit<AuditEntry, 'subjectId' | 'moderatorId'> {
  subjectName: string | null;
  moderatorName: string | null;
}
