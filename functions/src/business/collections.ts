import {
  holdingKey,
  type Claim,
  type CustomerInsights,
  type Holding,
  type Metric,
  type Trait,
} from '@bahane/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { collection, fingerprint, type Backend, type Purgeable } from '../runtime';

const CLAIM_ID_LENGTH = 24;

/** One member's views of one page. Nobody else writes it, so a rush has nothing to fight over. */
export interface Visitor extends Purgeable {
  holdingKey: string;
  memberId: string;
  days: string[];
  lastSeenAt: number;
  /** As they were at `lastSeenAt`. */
  traits: Trait[];
}

/** What has been counted for one page, so that it need not be counted again. */
export interface Tally {
  closedDays: Record<string, Partial<Record<Metric, number>>>;
  insights: { day: string; found: CustomerInsights } | null;
}

export const claims = collection<Claim>('claims');
export const visitors = collection<Visitor>('visitors');
const tallies = collection<Tally>('analyticsDaily');

export const claimOf = (backend: Backend, target: Holding, memberId: string) =>
  claims(backend.db).doc(
    fingerprint(backend, 'claim', holdingKey(target), memberId).slice(0, CLAIM_ID_LENGTH),
  );

export const claimsBy = (db: Firestore, memberId: string) =>
  claims(db).where('claimantId', '==', memberId);

export const visitorOf = (db: Firestore, holding: Holding, memberId: string) =>
  visitors(db).doc(`${holdingKey(holding)}_${memberId}`);

export const visitorsOf = (db: Firestore, holding: Holding) =>
  visitors(db).where('holdingKey', '==', holdingKey(holding));

export const tallyOf = (db: Firestore, holding: Holding) => tallies(db).doc(holdingKey(holding));
