import type { ServerContext } from '../runtime';
import { redeemPurchase } from './redeemPurchase';
import { steps } from './steps';

export { entitlements } from './collections';
export { readTier } from './readTier';

export const membershipContext: ServerContext = { operations: [redeemPurchase], steps };
