import type { AuditEntry, ConductRecord, ReportSubject } from '@bahane/domain';
import { collection, type Purgeable } from '../runtime';

export const auditLog = collection<AuditEntry & Purgeable>('auditLog');
export const conductRecords = collection<ConductRecord>('conductRecords');

/** One document, `latest`: when the moderators were last told of new work. */
export const moderatorAlerts = collection<{ sentAt: number }>('moderatorAlerts');

/** Content that a moderator has ordered down and that is not down yet, by report id. */
export const takedowns = collection<ReportSubject>('takedowns');
