import type { CoreContext } from '../runtime';
import { ownBlocks } from './ownBlocks';

export { PEOPLE_TAG, safetyApi } from './endpoints';
export { memberBlocked, ownBlocks, selectBlockedIds } from './ownBlocks';

export const safetyCore: CoreContext = { start: (dispatch) => [dispatch(ownBlocks.watch())] };
