import { watchPushes } from '../notifications';
import type { CoreContext } from '../runtime';
import { moderationApi, TAG } from './endpoints';
import { ownConduct } from './ownStanding';

export { moderationApi } from './endpoints';
export { ownConduct, ownStandingApi } from './ownStanding';

export const moderationCore: CoreContext = {
  start(dispatch) {
    const refresh = () => dispatch(moderationApi.util.invalidateTags([TAG]));
    return [
      dispatch(ownConduct.watch()),
      dispatch(watchPushes(({ kind }) => kind === 'moderation' && refresh())),
    ];
  },
};
