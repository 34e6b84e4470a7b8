import type { CoreContext } from '../runtime';
import { checkIn, wheneverMemberArrives } from './checkIn';
import { followOwnProfile } from './followOwnProfile';
import { onboardingSlice } from './onboarding';
import { ownProfile } from './ownProfile';

export { checkIn, selectIsMember, wheneverMemberArrives } from './checkIn';
export { accountApi } from './endpoints';
export {
  answersChanged,
  selectOnboarding,
  stepChanged,
  type OnboardingAnswers,
} from './onboarding';
export { ownProfile, selectOwnProfile, selectViewpoint, type Viewpoint } from './ownProfile';
export type * from './ports';

export const accountCore: CoreContext = {
  savedSlices: [onboardingSlice],
  start(dispatch) {
    dispatch(followOwnProfile);
    dispatch(wheneverMemberArrives(checkIn({ ask: false })));
    return [dispatch(ownProfile.watch())];
  },
};
