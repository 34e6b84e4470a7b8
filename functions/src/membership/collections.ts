import { createHash } from 'node:crypto';
import type { Entitlement, Receipt, SubscriptionSchedule, SubscriptionTerms } from '@bahane/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { collection } from '../runtime';

export const entitlements = collection<Entitlement>('entitlements');

/** By member: the UUID that the stores know them by. */
export const billingAccounts = collection<{ accountToken: string }>('billingAccounts');

/** One store subscription, bound to one member. */
export interface Purchase extends Receipt, SubscriptionTerms, SubscriptionSchedule {
  memberId: string;
  /** The store, marked when the purchase was a test. */
  source: string;
  /** A newer subscription has taken its place, whatever the store still says of it. */
  isReplaced: boolean;
}

export const purchases = collection<Purchase>('purchases');

// A Play token can be longer than a document id may be.
export const purchaseRef = (db: Firestore, { store, token }: Receipt) =>
  purchases(db).doc(`${store}_${createHash('sha256').update(token).digest('hex')}`);
