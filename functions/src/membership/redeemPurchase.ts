import { membershipOperations, outranks, Refusal, type Entitlement } from '@bahane/domain';
import { commitIfUnchanged, operation } from '../runtime';
import { entitlements, purchases } from './collections';

export const redeemPurchase = operation(
  membershipOperations.redeemPurchase,
  async ({ db, clock, stores }, caller, { store, token }) => {
    const subscription = await stores[store]?.lookUp(token);
    if (!subscription || subscription.expiresAt <= clock.now()) {
      throw new Refusal('purchase-not-valid');
    }
    const { id, tier, expiresAt } = subscription;
    const bought: Entitlement = { userId: caller.id, tier, expiresAt, source: store };
    const purchaseRef = purchases(db).doc(`${store}_${encodeURIComponent(id)}`);
    const entitlementRef = entitlements(db).doc(caller.id);

    return commitIfUnchanged(db, async (change) => {
      const [purchase, held] = await Promise.all([
        change.read(purchaseRef),
        change.read(entitlementRef),
      ]);
      if (!purchase) change.set(purchaseRef, { memberId: caller.id });
      else if (purchase.memberId !== caller.id) throw new Refusal('purchase-of-another-member');

      if (held && outranks(held, bought, clock.now())) return held;
      change.set(entitlementRef, bought);
      return bought;
    });
  },
);
