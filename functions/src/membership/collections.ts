import type { Entitlement } from '@bahane/domain';
import { collection } from '../runtime';

export const entitlements = collection<Entitlement>('entitlements');

/** Binds each store subscription to the one member who redeemed it. */
export const purchases = collection<{ memberId: string }>('purchases');
