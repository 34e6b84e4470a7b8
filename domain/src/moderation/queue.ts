import { z } from 'zod/v3';
import type { MemberSummary, Profile } from '../account';
import type { QueuedClaim } from '../business';
import type { Brand, Coffee } from '../catalogue';
import { DAY, idSchema, MINUTE } from '../kernel';
import type { Report } from '../safety';
import type { Venue } from '../spots';
import { REPORT_ACTIONS, type ReportAction } from './conduct';

export const MODERATION_PAGE_SIZE = 20;
/** Moderators get at most one push in this time, however much comes in. */
export const MODERATOR_ALERT_INTERVAL = 15 * MINUTE;
export const REVIEW_DUE_WITHIN = DAY;

export interface ReportedMember
  extends MemberSummary, Pick<Profile, 'status' | 'role' | 'language'> {
  sanctionCount: number;
}

export interface QueuedReport extends Omit<Report, 'reporterId' | 'authorId'> {
  reporter: MemberSummary | null;
  author: ReportedMember | null;
  /** The author has deleted their account, so a suspension keeps them from opening another. */
  canBarAddress?: boolean;
}

export const isUrgentReport = ({ reason }: Pick<Report, 'reason'>) =>
  reason === 'danger' || reason === 'underAge';

export function reportActionsFor({ author, canBarAddress }: QueuedReport): ReportAction[] {
  if (!author) return canBarAddress ? ['dismiss', 'remove', 'suspend'] : ['dismiss', 'remove'];
  const canSuspend = author.status === 'active' && author.role !== 'admin';
  return REPORT_ACTIONS.filter((action) => action !== 'suspend' || canSuspend);
}

/** What waits in each queue. Add a kind here, and the compiler names every place that needs it. */
export interface QueueItems {
  report: QueuedReport;
  venue: Venue;
  coffee: Coffee;
  brand: Brand;
  claim: QueuedClaim;
}

export const QUEUE_KINDS = ['report', 'venue', 'coffee', 'brand', 'claim'] as const;
export type QueueKind = (typeof QUEUE_KINDS)[number];
/** What members add, and a moderator approves or rejects. */
export type SubmissionKind = Exclude<QueueKind, 'report'>;

export type ReviewVerdict<Fields> =
  { status: 'approved'; corrections?: Fields } | { status: 'rejected'; reason: string };

export type QueueEntry<Kind extends QueueKind = QueueKind> = {
  [One in Kind]: { kind: One; item: QueueItems[One] };
}[Kind];

export const moderationCursorSchema = z.object({ at: z.number(), id: idSchema });
export type ModerationCursor = z.infer<typeof moderationCursorSchema>;

export interface ModerationPage<Row> {
  rows: Row[];
  next: ModerationCursor | null;
}

export interface SuspendedMember extends MemberSummary {
  reason: string;
  at: number;
}
