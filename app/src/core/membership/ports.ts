import type { PaidTier, Receipt } from '@bahane/domain';
import type { Stop } from '../runtime';

export interface OwnedPurchase {
  receipt: Receipt;
  tier: PaidTier;
  /** False until the store has been told that the server granted it. */
  isFinished: boolean;
}

/** The phone's store. It only ever hands over receipts: the server decides what they are worth. */
export interface Billing {
  /** Monthly prices, as the store words them. */
  getOffers(): Promise<{ tier: PaidTier; price: string }[]>;
  purchase(tier: PaidTier, accountToken: string): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** Fetches the store account's purchases anew, which may ask the member to sign in to it. */
  restore(): Promise<void>;
  currentEntitlement(): Promise<OwnedPurchase | null>;
  finish(receipt: Receipt): Promise<void>;
  /** Opens the store's own page for changing or cancelling a subscription. */
  manage(): Promise<unknown>;
  /** Reports changes that did not start here, such as a pending purchase being approved. */
  watch(onUpdate: () => void): Stop;
}

declare module '../runtime/ports' {
  interface Ports {
    billing: Billing;
  }
}
