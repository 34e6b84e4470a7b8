import { distanceKm, VENUE_REORDER_KM } from '@bahane/domain';
import { selectViewpoint } from '../account';
import { listen, type CoreContext, type State } from '../runtime';
import { spotsApi } from './endpoints';

export { spotsApi, type VenueQuery } from './endpoints';
export { liveVenue, ownRecommendation, ownVenueSubmissions, selectListedVenue } from './liveVenue';

function hasMoved(now: State, before: State): boolean {
  const [from, to] = [selectViewpoint(before), selectViewpoint(now)];
  return !!from && !!to && distanceKm(from.position, to.position) > VENUE_REORDER_KM;
}

export const spotsCore: CoreContext = {
  start(dispatch) {
    dispatch(
      listen({
        predicate: (_, now, before) => hasMoved(now, before),
        effect: () => void dispatch(spotsApi.util.invalidateTags(['NearbyVenues'])),
      }),
    );
    return [];
  },
};
