import type { CoreContext } from '../runtime';
import { ownConduct } from './ownStanding';

export { moderationApi } from './endpoints';
export { ownConduct, ownStandingApi } from './ownStanding';

export const moderationCore: CoreContext = { start: (dispatch) => [dispatch(ownConduct.watch())] };
