import { membershipOperations, Refusal, scheduleOf } from '@bahane/domain';
import { warn } from 'firebase-functions/logger';
import { operation } from '../runtime';
import { buyerOf, recordSubscription } from './recordSubscription';

export const redeemPurchase = operation(
  membershipOperations.redeemPurchase,
  async (backend, caller, { store, token }) => {
    const subscription = await backend.stores[store].lookUp(token).catch((error: unknown) => {
      warn('A store could not be reached', error);
      throw new Refusal('store-unreachable');
    });
    if (!subscription) throw new Refusal('purchase-not-valid');
    const buyerId = await buyerOf(backend, subscription);
    if (buyerId && buyerId !== caller.id) throw new Refusal('purchase-of-another-member');

    // Recorded whatever its state: a refund takes effect now, and a pending one is watched.
    const holder = { memberId: caller.id, isBuyer: buyerId !== undefined };
    const entitlement = await recordSubscription(backend, store, subscription, holder);
    if (subscription.state === 'pending') throw new Refusal('purchase-pending');
    const now = backend.clock.now();
    if (scheduleOf(subscription, now).grantedUntil <= now) throw new Refusal('purchase-not-valid');
    return entitlement;
  },
);
