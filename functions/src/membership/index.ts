import type { ServerContext } from '../runtime';
import { beginPurchase } from './beginPurchase';
import { recheckSubscriptions } from './recheckSubscriptions';
import { redeemPurchase } from './redeemPurchase';
import { steps } from './steps';

export { entitlements } from './collections';
export { readTier } from './readTier';
export { writeEntitlement } from './writeEntitlement';

export const membershipContext: ServerContext = {
  operations: [beginPurchase, redeemPurchase],
  jobs: { everyMinute: [recheckSubscriptions] },
  steps,
};
