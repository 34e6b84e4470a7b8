import {
  Refusal,
  spotsOperations as operations,
  type InputOf,
  type OutputOf,
  type RecommendationCursor,
} from '@bahane/domain';
import { selectViewpoint } from '../account';
import { api, calling, running } from '../runtime';
import { PEOPLE_TAG } from '../safety';

/** The position is no part of it: it is neither saved with the reply nor a reason to miss it. */
export type VenueQuery = Omit<InputOf<typeof operations.listVenues>, 'position' | 'offset'>;

interface Page<Arg, Param> {
  queryArg: Arg;
  pageParam: Param;
}

type Cursor = RecommendationCursor | null;
const byCursor = {
  initialPageParam: null,
  getNextPageParam: <Next>({ next }: { next: Next }) => next,
};

export const spotsApi = api
  .enhanceEndpoints<string>({ addTagTypes: ['NearbyVenues', 'Recommendations'] })
  .injectEndpoints({
    endpoints: (build) => ({
      nearbyVenues: build.infiniteQuery<OutputOf<typeof operations.listVenues>, VenueQuery, number>(
        {
          ...running(
            (
              { queryArg, pageParam: offset }: Page<VenueQuery, number>,
              { server },
              { getState },
            ) => {
              const position = selectViewpoint(getState())?.position;
              if (!position) throw new Refusal('no-profile');
              return server.call(operations.listVenues, { ...queryArg, position, offset });
            },
          ),
          infiniteQueryOptions: {
            initialPageParam: 0,
            getNextPageParam: (page) => page.nextOffset,
          },
          providesTags: ['NearbyVenues', 'Recommendations'],
        },
      ),
      venuePins: build.query({ ...calling(operations.mapVenues), keepUnusedDataFor: 0 }),
      venueTips: build.infiniteQuery<OutputOf<typeof operations.listTips>, string, number | null>({
        ...running(
          ({ queryArg: venueId, pageParam: before }: Page<string, number | null>, { server }) =>
            server.call(operations.listTips, { venueId, before }),
        ),
        infiniteQueryOptions: byCursor,
        providesTags: ['Recommendations', PEOPLE_TAG],
      }),
      myRecommendations: build.infiniteQuery<
        OutputOf<typeof operations.listMyRecommendations>,
        undefined,
        Cursor
      >({
        ...running(({ pageParam: after }: Page<undefined, Cursor>, { server }) =>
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
