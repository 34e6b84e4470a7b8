import { publicProfileOf, type Profile, type PublicProfile } from '../account';
import { cityById, distanceBandOf, distanceKm, type DistanceBand } from '../places';
import { scoreCompatibility, type Compatibility } from './score';

export interface MemberDistance {
  band: DistanceBand;
  /** The viewer shares no position, so it is measured from the centre of their city. */
  isFromCityCentre: boolean;
}

/** One member as another sees them. */
export interface MemberCard extends PublicProfile {
  score: Compatibility;
  /** Null when the card's owner shares no position. */
  distance: MemberDistance | null;
}

export function memberDistance(
  viewer: Pick<Profile, 'cell' | 'cityId'>,
  { cell }: Pick<Profile, 'cell'>,
): MemberDistance | null {
  if (!cell) return null;
  const km = distanceKm(viewer.cell ?? cityById(viewer.cityId).centre, cell);
  return { band: distanceBandOf(km), isFromCityCentre: !viewer.cell };
}

export function memberCardOf(member: Profile, viewer: Profile, now: number): MemberCard {
  return {
    ...publicProfileOf(member, now),
    score: scoreCompatibility(viewer, member, now),
    distance: memberDistance(viewer, member),
  };
}
