import { z } from 'zod/v3';
import { DAY, problem, typedText } from '../kernel';

export const REPORT_TARGET_TYPES = [
  'member',
  'invite',
  'message',
  'event',
  'tip',
  'venue',
  'coffee',
  'brand',
] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

const REPORT_REASONS = [
  'harassment',
  'hate',
  'sexual',
  'danger',
  'spam',
  'fake',
  'underAge',
  'wrongInfo',
  'offensive',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_DETAIL_LENGTH = { max: 500 };
export const REPORT_IS_REPEAT_WITHIN = DAY;
/** For an open report. With the lag of a TTL policy, it is within the 30 days of an erasure. */
export const EVIDENCE_OUTLIVES_ACCOUNT_BY = 27 * DAY;

/** Entries of the shared guide. They say nothing of whoever added them, and outlive that account. */
export function isListing(targetType: ReportTargetType): boolean {
  return targetType === 'venue' || targetType === 'coffee' || targetType === 'brand';
}

export function reportReasonsFor(targetType: ReportTargetType): ReportReason[] {
  return isListing(targetType)
    ? ['wrongInfo', 'offensive', 'spam', 'other']
    : ['harassment', 'hate', 'sexual', 'danger', 'spam', 'fake', 'underAge', 'other'];
}

export const reportSubjectSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  /** One id, or several joined by `_`. */
  targetId: z
    .string()
    .max(300)
    .regex(/^[A-Za-z0-9-]+(_[A-Za-z0-9-]+)*$/),
});
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

export const reportFields = z
  .object({
    reason: z.enum(REPORT_REASONS),
    // Unfiltered, so that a member can quote what was said to them.
    detail: typedText({ ...REPORT_DETAIL_LENGTH, multiline: true }).default(''),
  })
  .refine(({ reason, detail }) => reason !== 'other' || detail !== '', {
    ...problem('report-detail'),
    path: ['detail'],
  });

/** `reports/{id}`: no client reads it. */
export interface Report extends ReportSubject, z.output<typeof reportFields> {
  id: string;
  /** Null once the reporter has deleted their account. */
  reporterId: string | null;
  authorId: string | null;
  /** The content as it was when reported. Its photo is kept in `reportPhotos/{id}`. */
  copy: { text: string; hasPhoto: boolean };
  status: 'open' | 'resolved';
  createdAt: number;
}
