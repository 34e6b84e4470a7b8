import { wheneverMemberArrives } from '../account';
import type { CoreContext } from '../runtime';
import { membershipApi } from './endpoints';
import { ownEntitlement } from './ownEntitlement';

export { membershipApi } from './endpoints';
export { ownEntitlement } from './ownEntitlement';
export type * from './ports';

export const membershipCore: CoreContext = {
  start(dispatch) {
    const { syncPurchase } = membershipApi.endpoints;
    dispatch(wheneverMemberArrives(syncPurchase.initiate(undefined, { track: false })));
    return [dispatch(ownEntitlement.watch())];
  },
};
