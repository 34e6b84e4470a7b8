import type { ServerContext } from '../runtime';
import { addVenue } from './addVenue';
import { listMyRecommendations } from './listMyRecommendations';
import { listTips } from './listTips';
import { listVenues } from './listVenues';
import { mapVenues } from './mapVenues';
import { recommendVenue } from './recommendVenue';
import { steps } from './steps';
import { withdrawRecommendation } from './withdrawRecommendation';

export { recommendations, venues } from './collections';
export { decideVenue, pendingVenues } from './pendingVenues';
export { likelyDuplicatesOf, nearestVenues, readApprovedVenue, venueOf } from './readVenues';
export { writeVenues } from './writeVenues';

export const spotsContext: ServerContext = {
  operations: [
    listVenues,
    mapVenues,
    addVenue,
    recommendVenue,
    withdrawRecommendation,
    listTips,
    listMyRecommendations,
  ],
  steps,
};
