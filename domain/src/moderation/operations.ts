import { z } from 'zod/v3';
import { brandFields, coffeeFields } from '../catalogue';
import { defineOperations, idSchema, perDay, perHour, returns } from '../kernel';
import { venueFields, type Venue } from '../spots';
import type { AuditRow } from './audit';
import { decisionFields, resolutionFields } from './conduct';
import { exportCursorSchema, type ExportPage } from './dataExport';
import {
  moderationCursorSchema,
  QUEUE_KINDS,
  type ModerationPage,
  type QueueEntry,
  type QueueKind,
  type SuspendedMember,
} from './queue';

const page = z.object({ after: moderationCursorSchema.nullish() });

const decision = {
  access: 'admin',
  output: returns(),
  refusals: ['already-decided'],
  rate: perHour(1000),
} as const;

/** Approves a submission, as it is or with `corrections` in its place, or rejects it. */
const reviewOf = <Fields extends z.ZodTypeAny>(fields: Fields) =>
  z.object({
    id: idSchema,
    verdict: z.union([
      z.object({ status: z.literal('approved'), corrections: fields.optional() }),
      decisionFields.extend({ status: z.literal('rejected') }),
    ]),
  });

export const moderationOperations = defineOperations({
  countQueues: {
    access: 'admin',
    input: z.object({}),
    output: returns<Record<QueueKind, number>>(),
  },
  /** Oldest first. */
  listQueue: {
    access: 'admin',
    input: page.extend({ kind: z.enum(QUEUE_KINDS) }),
    output: returns<ModerationPage<QueueEntry>>(),
  },
  readReportPhoto: {
    access: 'admin',
    input: z.object({ reportId: idSchema }),
    output: returns<{ webpBase64: string }>(),
  },
  listLikelyDuplicates: {
    access: 'admin',
    input: venueFields.pick({ name: true, position: true }),
    output: returns<Venue[]>(),
  },
  resolveReport: {
    ...decision,
    input: resolutionFields.extend({ reportId: idSchema }),
    refusals: ['already-decided', 'own-case', 'no-author', 'is-moderator'],
  },
  reviewVenue: { ...decision, input: reviewOf(venueFields) },
  reviewCoffee: { ...decision, input: reviewOf(coffeeFields) },
  reviewBrand: { ...decision, input: reviewOf(brandFields) },
  reviewClaim: {
    ...decision,
    input: reviewOf(z.never()),
    refusals: ['already-decided', 'own-case'],
  },
  /** Latest first, as is the audit log. */
  listSuspended: {
    access: 'admin',
    input: page,
    output: returns<ModerationPage<SuspendedMember>>(),
  },
  liftSuspension: { ...decision, input: decisionFields.extend({ memberId: idSchema }) },
  listAuditLog: { access: 'admin', input: page, output: returns<ModerationPage<AuditRow>>() },

  acknowledgeSanction: {
    access: 'member',
    input: z.object({ at: z.number() }),
    output: returns(),
    rate: perHour(60),
  },

  // A suspended member keeps these two rights, and so does one who never finished onboarding.
  exportData: {
    access: 'signedIn',
    input: z.object({ after: exportCursorSchema.default([]) }),
    output: returns<ExportPage>(),
    // Pages, enough for a million messages.
    rate: perDay(2000),
  },
  deleteAccount: { access: 'signedIn', input: z.object({}), output: returns(), rate: perHour(20) },
});
