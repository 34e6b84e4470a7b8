import { cityById, distanceKm, locateCity, Refusal, type Position } from '@bahane/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectDevicePosition } from '../places';
import type { State } from '../runtime';
import { selectOwnProfile } from './ownProfile';

/** A shorter move changes too little in a list of nearby things to fetch it again. */
const NOTICEABLE_MOVE_KM = 0.25;

export interface Viewpoint {
  position: Position;
  isCityCentre: boolean;
}

/** Where distances are measured from: the device if it is in Turkey, or else the member's city. */
export const selectViewpoint = createSelector(
  [selectDevicePosition, (state: State) => selectOwnProfile(state)?.cityId],
  (position, cityId): Viewpoint | null => {
    if (position && locateCity(position)) return { position, isCityCentre: false };
    return cityId ? { position: cityById(cityId).centre, isCityCentre: true } : null;
  },
);

export function requirePosition(state: State): Position {
  const viewpoint = selectViewpoint(state);
  if (!viewpoint) throw new Refusal('no-profile');
  return viewpoint.position;
}

/** A predicate for `listen`. */
export function viewpointMoved(_action: unknown, now: State, before: State): boolean {
  const [from, to] = [selectViewpoint(before), selectViewpoint(now)];
  return !!from && !!to && distanceKm(from.position, to.position) > NOTICEABLE_MOVE_KM;
}
