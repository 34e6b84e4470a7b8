import type { PaidTier, Receipt } from '@bahane/domain';

export interface Offer {
  tier: PaidTier;
  /** For one month, as the store words it. */
  price: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' };

/** The phone's store. It only ever hands over receipts: the server decides what they are worth. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(tier: PaidTier): Promise<PurchaseResult>;
  /** Asks the store again, which may ask the member to sign in to it. */
  restore(): Promise<Receipt | null>;
  /** What the phone already knows, without asking the member anything. */
  currentEntitlement(): Promise<Receipt | null>;
}

declare module '../runtime/ports' {
  interface Ports {
    billing: Billing;
  }
}
