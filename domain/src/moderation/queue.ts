import { z } from 'zod/v3';
import type { MemberSummary, Profile } from '../account';
import type { Brand, Coffee } from '../catalogue';
import { idSchema, MINUTE } from '../kernel';
import type { Report } from '../safety';
import type { Venue } from '../spots';

export const MODERATION_PAGE_SIZE = 20;
/** Moderators get at most one push in this time, however much comes in. */
export const MODERATOR_ALERT_INTERVAL = 15 * MINUTE;

export interface ReportedMember extends MemberSummary, Pick<Profile, 'status' | 'role'> {
  sanctionCount: number;
}

export interface QueuedReport extends Omit<Report, 'reporterId' | 'authorId'> {
  reporter: MemberSummary | null;
  author: ReportedMember | null;
}

/** What waits in each queue. Add a kind here, and the compiler names every place that needs it. */
export interface QueueItems {
  report: QueuedReport;
  venue: Venue;
  coffee: Coffee;
  brand: Brand;
}

export const QUEUE_KINDS = ['report', 'venue', 'coffee', 'brand'] as const;
export type QueueKind = (typeof QUEUE_KINDS)[number];
/** What members add, and a moderator approves or rejects. */
export type SubmissionKind = Exclude<QueueKind, 'report'>;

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
