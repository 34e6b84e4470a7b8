import { z } from 'zod/v3';
import type { MemberSummary } from '../account';
import { publicText } from '../kernel';

export const TIP_LENGTH = { max: 200, multiline: true };

export const tipFields = z.object({ tip: publicText(TIP_LENGTH) });

/** `recommendations/{venueId}_{userId}`: its author reads it, and only the server writes it. */
export interface Recommendation {
  venueId: string;
  userId: string;
  tip: string | null;
  /** When the tip was written; null without one. */
  tippedAt: number | null;
  createdAt: number;
}

export const recommendationIdOf = (venueId: string, userId: string) => `${venueId}_${userId}`;

/** A tip as other members see it. Its id is its Recommendation's. */
export interface Tip {
  id: string;
  author: MemberSummary & { isBarista: boolean };
  text: string;
  writtenAt: number;
}
