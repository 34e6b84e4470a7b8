import type { CoreContext } from '../runtime';
import { checkIn, wheneverMemberArrives } from './checkIn';
import { ownProfile } from './ownProfile';

export { checkIn, selectIsMember, wheneverMemberArrives } from './checkIn';
export { accountApi } from './endpoints';
export { ownProfile, selectOwnProfile, selectViewpoint, type Viewpoint } from './ownProfile';
export type * from './ports';

export const accountCore: CoreContext = {
  start(dispatch) {
    dispatch(wheneverMemberArrives(checkIn({ ask: false })));
    return [dispatch(ownProfile.watch())];
  },
};
