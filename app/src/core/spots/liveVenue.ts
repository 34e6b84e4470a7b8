import {
  recommendationIdOf,
  VENUES_PER_PAGE,
  type Recommendation,
  type Venue,
  type VenueSubmission,
} from '@bahane/domain';
import { liveQuery, type State } from '../runtime';
import { spotsApi } from './endpoints';

export const liveVenue = liveQuery<Venue | null, string>(
  'venue',
  (listener, { documents }, venueId) => documents.watch(`venues/${venueId}`, listener),
);

export const ownRecommendation = liveQuery<Recommendation | null, string>(
  'ownRecommendation',
  (listener, { documents, memberId }, venueId) =>
    documents.watch(`recommendations/${recommendationIdOf(venueId, memberId)}`, listener),
);

export const ownVenueSubmissions = liveQuery<VenueSubmission[]>(
  'ownVenueSubmissions',
  (listener, { documents, memberId }) =>
    documents.watchList(
      {
        path: 'venueSubmissions',
        where: [['authorId', '==', memberId]],
        orderBy: [['createdAt', 'desc']],
        limit: VENUES_PER_PAGE,
      },
      listener,
    ),
);

/** A venue as some cached list holds it, so that its page opens at once, and offline. */
export function selectListedVenue(state: State, venueId: string): Venue | undefined {
  const { endpoints, util } = spotsApi;
  const nearby = util
    .selectCachedArgsForQuery(state, 'nearbyVenues')
    .flatMap((query) => endpoints.nearbyVenues.select(query)(state).data?.pages ?? [])
    .flatMap(({ venues }) => venues);
  const recommended = (endpoints.myRecommendations.select(undefined)(state).data?.pages ?? [])
    .flatMap(({ recommendations }) => recommendations)
    .map(({ venue }) => venue);
  return [...nearby, ...recommended].find(({ id }) => id === venueId);
}
