import { z } from 'zod/v3';
import { DAY, typedText } from '../kernel';
import type { ReportTargetType } from '../safety';

export const REPORT_ACTIONS = ['dismiss', 'remove', 'warn', 'suspend'] as const;
export type ReportAction = (typeof REPORT_ACTIONS)[number];

export const DECISION_REASON_LENGTH = { min: 3, max: 300 };
export const RESOLVED_REPORT_LIFETIME = 180 * DAY;
/** What a sanction's push opens. The sanction itself shows over any screen. */
export const SANCTION_PATH = '/profile';
const MAX_KEPT_SANCTIONS = 50;

export const decisionFields = z.object({
  reason: typedText({ ...DECISION_REASON_LENGTH, multiline: true }),
});

export const resolutionFields = decisionFields.extend({
  action: z.enum(REPORT_ACTIONS),
  /** With a warning or a suspension. */
  alsoRemove: z.boolean().default(false),
});

/** What a moderator did about a member. It names neither the moderator nor the reporter. */
export interface Sanction {
  action: Exclude<ReportAction, 'dismiss'>;
  about: ReportTargetType;
  contentRemoved: boolean;
  reason: string;
  at: number;
}

/** `conductRecords/{uid}`: its owner reads it, and only the server writes it. */
export interface ConductRecord {
  id: string;
  /** Oldest first. */
  sanctions: Sanction[];
  /** The member has read every sanction up to this time. */
  seenUntil: number;
  suspension: Pick<Sanction, 'reason' | 'at'> | null;
}

export function withSanction(
  record: ConductRecord | undefined,
  id: string,
  sanction: Sanction,
): ConductRecord {
  const earlier = record ?? { id, sanctions: [], seenUntil: 0, suspension: null };
  // Each gets a time of its own, so that reading one never marks the next as read.
  const at = Math.max(sanction.at, (earlier.sanctions.at(-1)?.at ?? 0) + 1);
  return {
    ...earlier,
    sanctions: [...earlier.sanctions, { ...sanction, at }].slice(-MAX_KEPT_SANCTIONS),
    suspension:
      sanction.action === 'suspend' ? { reason: sanction.reason, at } : earlier.suspension,
  };
}

/** The oldest warning or removal still to be read. A suspension has a screen of its own. */
export function unseenSanction({ sanctions, seenUntil }: ConductRecord): Sanction | undefined {
  return sanctions.find(({ action, at }) => action !== 'suspend' && at > seenUntil);
}
