import { membershipOperations, type PaidTier, type Receipt } from '@bahane/domain';
import { api, running, type UseCase } from '../runtime';
import { ownEntitlement } from './ownEntitlement';

/** Resolves to whether there was anything to redeem. */
const redeem =
  (receipt: Receipt | null): UseCase<Promise<boolean>> =>
  async (dispatch, _getState, { server }) => {
    if (!receipt) return false;
    dispatch(ownEntitlement.put(await server.call(membershipOperations.redeemPurchase, receipt)));
    return true;
  };

export const membershipApi = api.injectEndpoints({
  endpoints: (build) => ({
    offers: build.query(running((_: void, { billing }) => billing.getOffers())),
    purchase: build.mutation(
      running(async (tier: PaidTier, { billing }, { dispatch }) => {
        const result = await billing.purchase(tier);
        if (result.status === 'purchased') await dispatch(redeem(result.receipt));
        return result.status;
      }),
    ),
    restorePurchase: build.mutation(
      running(async (_: void, { billing }, { dispatch }) =>
        dispatch(redeem(await billing.restore())),
      ),
    ),
    /** Catches up on a purchase that was cut short before the server heard of it. */
    syncPurchase: build.mutation(
      running(async (_: void, { billing }, { dispatch }) =>
        dispatch(redeem(await billing.currentEntitlement())),
      ),
    ),
  }),
});
