import type { Profile } from '@bahane/domain';
import { liveQuery, type State } from '../runtime';

export const ownProfile = liveQuery<Profile | null>(
  'ownProfile',
  (listener, { documents, memberId }) => documents.watch(`profiles/${memberId}`, listener),
);

/** Null for a member who has not finished onboarding; undefined while that is not known. */
export const selectOwnProfile = (state: State) => ownProfile.select(state).data;
