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
export { ownProfile, selectOwnProfile } from './ownProfile';
export type * from './ports';
export { requirePosition, selectViewpoint, viewpointMoved } from './viewpoint';

export const accountCore: CoreContext = {
  savedSlices: [onboardingSlice],
  start(dispatch) {
    dispatch(followOwnProfile);
    dispatch(wheneverMemberArrives(checkIn({ ask: false })));
    return [dispatch(ownProfile.watch())];
  },
};
