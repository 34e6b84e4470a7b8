import {
  membershipOperations as operations,
  Refusal,
  type PaidTier,
  type Tier,
} from '@bahane/domain';
import { api, running, type UseCase } from '../runtime';
import { ownEntitlement, readTier } from './ownEntitlement';
import type { OwnedPurchase } from './ports';

const storeFailed = () => Promise.reject(new Refusal('store-unreachable'));

/** Resolves to the member's tier afterwards. The store hears of it only once the server has. */
const redeem =
  ({ receipt }: OwnedPurchase): UseCase<Promise<Tier>> =>
  async (dispatch, _getState, { server, billing }) => {
    const entitlement = await server.call(operations.redeemPurchase, receipt);
    dispatch(ownEntitlement.put(entitlement));
    await billing.finish(receipt);
    return entitlement.tier;
  };

export const membershipApi = api.injectEndpoints({
  endpoints: (build) => ({
    offers: build.query(running((_: void, { billing }) => billing.getOffers().catch(storeFailed))),

    purchase: build.mutation(
      running(async (tier: PaidTier, { server, billing }, { dispatch }) => {
        const { accountToken } = await server.call(operations.beginPurchase, {});
        const status = await billing.purchase(tier, accountToken).catch(storeFailed);
        if (status !== 'purchased') return status;
        const owned = await billing.currentEntitlement().catch(storeFailed);
        return owned ? dispatch(redeem(owned)) : 'pending';
      }),
    ),

    restorePurchase: build.mutation(
      running(async (_: void, { billing }, { dispatch }) => {
        await billing.restore().catch(storeFailed);
        const owned = await billing.currentEntitlement().catch(storeFailed);
        return owned && dispatch(redeem(owned));
      }),
    ),

    /** Catches up on a purchase that the server has not heard of: cut short, approved late or renewed. */
    syncPurchase: build.mutation(
      running(async (_: void, { billing }, { dispatch }) => {
        const owned = await billing.currentEntitlement().catch(storeFailed);
        const held = dispatch(readTier);
        if (owned && (!owned.isFinished || owned.tier !== held)) await dispatch(redeem(owned));
      }),
    ),
  }),
});
