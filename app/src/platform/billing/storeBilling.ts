import type { Billing } from '../../core/membership';
import { Failure } from '../../core/runtime';

/** A build with no store connection offers nothing, and the Paywall says so. */
export const storeBilling = (): Billing => ({
  getOffers: () => Promise.resolve([]),
  purchase: () => Promise.reject(new Failure('unavailable')),
  restore: () => Promise.resolve(null),
  currentEntitlement: () => Promise.resolve(null),
});
