import type { Firestore } from 'firebase-admin/firestore';
import { brands, coffees, suggestions } from './collections';

export type Verdict<Fields> =
  { status: 'approved'; corrections?: Fields } | { status: 'rejected'; reason: string };

/** What was decided, and who should hear of it. */
export interface Decision {
  /** Where it now lives: approving a duplicate adds it to the entry that was there. */
  id: string;
  name: string;
  authorIds: string[];
}

export const pendingCoffees = (db: Firestore) => coffees(db).where('status', '==', 'pending');
export const pendingBrands = (db: Firestore) => brands(db).where('status', '==', 'pending');

export const pendingSuggestionsOf = (db: Firestore, coffeeId: string) =>
  suggestions(db).where('coffeeId', '==', coffeeId).where('status', '==', 'pending');
