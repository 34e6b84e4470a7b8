import { viewpointMoved } from '../account';
import { listen, type CoreContext } from '../runtime';
import { spotsApi } from './endpoints';

export { spotsApi, type VenueQuery } from './endpoints';
export { liveVenue, ownRecommendation, ownVenueSubmissions, selectListedVenue } from './liveVenue';

export const spotsCore: CoreContext = {
  start(dispatch) {
    const effect = () => void dispatch(spotsApi.util.invalidateTags(['NearbyVenues']));
    dispatch(listen({ predicate: viewpointMoved, effect }));
    return [];
  },
};
