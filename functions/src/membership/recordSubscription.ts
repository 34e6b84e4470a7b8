import { Refusal, scheduleOf, type Entitlement, type Receipt } from '@bahane/domain';
import { pick } from 'es-toolkit';
import { warn } from 'firebase-functions/logger';
import { commitIfUnchanged, type Backend } from '../runtime';
import type { Subscription } from '../services/stores/stores';
import { billingAccounts, purchaseRef, type Purchase } from './collections';
import { settleEntitlement } from './writeEntitlement';

/** The member whom the store names as the buyer, if that member still exists. */
export async function buyerOf(
  { db }: Backend,
  { accountToken }: Subscription,
): Promise<string | undefined> {
  if (!accountToken) return undefined;
  return (await billingAccounts(db).where('accountToken', '==', accountToken).limit(1).get())
    .docs[0]?.id;
}

interface Holder {
  memberId: string;
  /** Only its buyer can take a subscription over, as after resubscribing on a shared Apple ID. */
  isBuyer: boolean;
}

/** Stores what the store has just said, and then tells the store that it was granted. */
export async function recordSubscription(
  backend: Backend,
  store: Receipt['store'],
  subscription: Subscription,
  { memberId, isBuyer }: Holder,
): Promise<Entitlement> {
  const { db, clock } = backend;
  const purchase: Purchase = {
    ...pick(subscription, ['tier', 'state', 'paidUntil', 'renews']),
    ...scheduleOf(subscription, clock.now()),
    store,
    token: subscription.id,
    memberId,
    source: subscription.isSandbox ? `${store}-sandbox` : store,
    isReplaced: false,
  };
  const retired = { ...purchase, isReplaced: true, grantedUntil: 0, checkAt: null };
  const changed = [
    purchase,
    ...(subscription.replaces ? [{ ...retired, token: subscription.replaces }] : []),
  ];

  const entitlement = await commitIfUnchanged(db, async (change) => {
    const earlier = await Promise.all(changed.map((one) => change.read(purchaseRef(db, one))));
    const [known] = earlier;
    if (known?.isReplaced) throw new Refusal('purchase-not-valid');
    if (known && known.memberId !== memberId && !isBuyer)
      throw new Refusal('purchase-of-another-member');

    for (const one of changed) change.set(purchaseRef(db, one), one);
    for (const formerHolder of new Set(earlier.map((one) => one?.memberId ?? memberId))) {
      if (formerHolder !== memberId)
        await settleEntitlement(backend, change, formerHolder, changed);
    }
    return settleEntitlement(backend, change, memberId, changed);
  });
  // Google waits three days for this, and the next check tries again well before.
  await subscription
    .acknowledge?.()
    .catch((error: unknown) => warn('A purchase was not acknowledged', error));
  return entitlement;
}
