import { cityById, type Position, type Profile } from '@bahane/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectDevicePosition } from '../places';
import { liveQuery, type State } from '../runtime';

export const ownProfile = liveQuery<Profile | null>('ownProfile', (listener, { documents, memberId }) =>
  documents.watch(`profiles/${memberId}`, listener),
);

/** Null for a member who has not finished onboarding; undefined while that is not known. */
export const selectOwnProfile = (state: State) => ownProfile.select(state).data;

export interface Viewpoint {
  position: Position;
  isCityCentre: boolean;
}

/** Where distances are measured from: the device, or else the centre of the member's city. */
export const selectViewpoint = createSelector(
  [selectDevicePosition, (state: State) => selectOwnProfile(state)?.cityId],
  (position, cityId): Viewpoint | null => {
    if (position) return { position, isCityCentre: false };
    return cityId ? { position: cityById(cityId).centre, isCityCentre: true } : null;
  },
);
