import type { CoreContext } from '../runtime';
import { ownEntitlement } from './ownEntitlement';

export { ownEntitlement } from './ownEntitlement';

export const membershipCore: CoreContext = {
  start: (dispatch) => [dispatch(ownEntitlement.watch())],
};
