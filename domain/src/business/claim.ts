import { z } from 'zod/v3';
import { typedText } from '../kernel';
import type { Holding } from './holding';

export const CLAIM_EVIDENCE_LENGTH = { min: 20, max: 1000 };
/** Per member, whatever came of them. It bounds what one member owns too. */
export const MAX_CLAIMS = 60;

export const claimFields = z.object({
  evidence: typedText({ ...CLAIM_EVIDENCE_LENGTH, multiline: true }),
});

/** `claims/{id}`, one per member and target: its claimant reads it, and only the server writes it. */
export interface Claim {
  id: string;
  claimantId: string;
  target: Holding;
  /** The target's, when it was claimed. */
  name: string;
  evidence: string;
  status: 'pending' | 'approved' | 'rejected';
  /** The moderator's, for a rejection. */
  reason: string | null;
  createdAt: number;
}

/** A claim with what a moderator needs to judge it. */
export interface QueuedClaim extends Omit<Claim, 'claimantId'> {
  claimantName: string | null;
  /** Who would lose the page. */
  ownerName: string | null;
}
