import { isEqual } from 'es-toolkit/predicate/isEqual';
import { wheneverMemberArrives } from '../account';
import { listen, refreshReplies, type CoreContext, type State } from '../runtime';
import { membershipApi } from './endpoints';
import { ownEntitlement } from './ownEntitlement';

export { membershipApi } from './endpoints';
export { ownEntitlement, readTier } from './ownEntitlement';
export type * from './ports';

/** A renewal counts too: it can bring back a tier that had lapsed. */
function entitlementChanged(_action: unknown, now: State, before: State): boolean {
  const [was, is] = [ownEntitlement.select(before).data, ownEntitlement.select(now).data];
  return was !== undefined && !isEqual(was, is);
}

export const membershipCore: CoreContext = {
  start(dispatch, _getState, { billing }) {
    const sync = membershipApi.endpoints.syncPurchase.initiate(undefined, { track: false });
    dispatch(wheneverMemberArrives(sync));
    // What the server shows depends on the tier.
    dispatch(listen({ predicate: entitlementChanged, effect: () => dispatch(refreshReplies) }));
    return [dispatch(ownEntitlement.watch()), billing.watch(() => void dispatch(sync))];
  },
};
