import type { Receipt, SubscriptionTerms } from '@bahane/domain';

export interface Subscription extends SubscriptionTerms {
  /** The same across renewals, and good for another look-up. */
  id: string;
  accountToken: string | null;
  isSandbox: boolean;
  /** An earlier subscription that this one has taken the place of. */
  replaces?: string;
  /** Present while the store waits to hear that the purchase was granted. */
  acknowledge?: () => Promise<void>;
}

export interface Store {
  /** What a token is worth in this app, or null for nothing. Rejects if the store cannot say. */
  lookUp(token: string): Promise<Subscription | null>;
}

export type Stores = Record<Receipt['store'], Store>;
