import {
  spotsOperations as operations,
  type InputOf,
  type OutputOf,
  type RecommendationCursor,
} from '@bahane/domain';
import { requirePosition } from '../account';
import { api, byCursor, calling, running, type PageRequest } from '../runtime';
import { PEOPLE_TAG } from '../safety';

/** The position is no part of it: it is neither saved with the reply nor a reason to miss it. */
export type VenueQuery = Omit<InputOf<typeof operations.listVenues>, 'position' | 'offset'>;

type Cursor = RecommendationCursor | null;
type VenuePage = OutputOf<typeof operations.listVenues>;
const venuePages = {
  ...running(
    ({ queryArg, pageParam: offset }: PageRequest<VenueQuery, number>, { server }, store) =>
      server.call(operations.listVenues, {
        ...queryArg,
        position: requirePosition(store.getState()),
        offset,
      }),
  ),
  infiniteQueryOptions: {
    initialPageParam: 0,
    getNextPageParam: (page: VenuePage) => page.nextOffset,
  },
  providesTags: ['NearbyVenues', 'Recommendations'] as const,
};

export const spotsApi = api
  .enhanceEndpoints({ addTagTypes: ['NearbyVenues', 'Recommendations', PEOPLE_TAG] })
  .injectEndpoints({
    endpoints: (build) => ({
      nearbyVenues: build.infiniteQuery<VenuePage, VenueQuery, number>(venuePages),
      foundVenues: build.infiniteQuery<VenuePage, VenueQuery, number>({
        ...venuePages,
        keepUnusedDataFor: 0,
      }),
      venuePins: build.query({ ...calling(operations.mapVenues), keepUnusedDataFor: 0 }),
      venueTips: build.infiniteQuery<OutputOf<typeof operations.listTips>, string, number | null>({
        ...running(
          (
            { queryArg: venueId, pageParam: before }: PageRequest<string, number | null>,
            { server },
          ) => server.call(operations.listTips, { venueId, before }),
        ),
        infiniteQueryOptions: byCursor,
        providesTags: ['Recommendations', PEOPLE_TAG],
      }),
      myRecommendations: build.infiniteQuery<
        OutputOf<typeof operations.listMyRecommendations>,
        undefined,
        Cursor
      >({
        ...running(({ pageParam: after }: PageRequest<undefined, Cursor>, { server }) =>
          server.call(operations.listMyRecommendations, { after }),
        ),
        infiniteQueryOptions: byCursor,
        providesTags: ['Recommendations'],
      }),
      recommendVenue: build.mutation({
        ...calling(operations.recommendVenue),
        invalidatesTags: ['Recommendations'],
      }),
      withdrawRecommendation: build.mutation({
        ...calling(operations.withdrawRecommendation),
        invalidatesTags: ['Recommendations'],
      }),
      addVenue: build.mutation(calling(operations.addVenue)),
    }),
  });
