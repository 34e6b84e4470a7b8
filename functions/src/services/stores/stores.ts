import type { PaidTier, Receipt } from '@bahane/domain';

export interface Subscription {
  /** The same across renewals. */
  id: string;
  tier: PaidTier;
  expiresAt: number;
}

export interface Store {
  /** What the store says a purchase token is worth, or null if it knows none such. */
  lookUp(token: string): Promise<Subscription | null>;
}

/** The stores that this deployment sells through. A receipt from any other is worth nothing. */
export type Stores = Partial<Record<Receipt['store'], Store>>;
