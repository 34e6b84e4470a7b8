import { selectIsMember, wheneverMemberArrives } from '../account';
import { listen, type CoreContext } from '../runtime';
import { declinedPromptsSlice } from './declinedPrompts';
import { pushSlice } from './pushSlice';
import { registerDevice } from './registration';

export { noticeChoices, notificationsApi } from './choices';
export { promptDeclined, selectIsPromptDeclined } from './declinedPrompts';
export { silencePushes, watchPushes } from './foreground';
export type * from './ports';
export { selectPushPermission } from './pushSlice';
export { forgetDevice, registerDevice } from './registration';

export const notificationsCore: CoreContext = {
  slices: [pushSlice],
  savedSlices: [declinedPromptsSlice],
  start(dispatch) {
    dispatch(wheneverMemberArrives(registerDevice({ ask: false })));
    // A suspension deletes the member's tokens.
    dispatch(
      listen({
        predicate: (_, now, before) => selectIsMember(before) && !selectIsMember(now),
        effect: () => void dispatch(pushSlice.actions.changed({ token: null })),
      }),
    );
    return [];
  },
};
