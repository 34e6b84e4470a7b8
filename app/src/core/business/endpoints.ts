import { businessOperations as operations } from '@bahane/domain';
import { CATALOGUE_TAG } from '../catalogue';
import { api, calling } from '../runtime';
import { PEOPLE_TAG } from '../safety';

const changesCatalogue = { invalidatesTags: [CATALOGUE_TAG] } as const;

export const businessApi = api
  .enhanceEndpoints({ addTagTypes: ['NearbyVenues', 'Events', CATALOGUE_TAG, PEOPLE_TAG] })
  .injectEndpoints({
    endpoints: (build) => ({
      analytics: build.query(calling(operations.getAnalytics)),
      guestList: build.query({
        ...calling(operations.getGuestList),
        providesTags: ['Events', PEOPLE_TAG],
      }),
      recordView: build.mutation(calling(operations.recordView)),
      claimHolding: build.mutation(calling(operations.claimHolding)),
      releaseHolding: build.mutation({
        ...calling(operations.releaseHolding),
        invalidatesTags: ['NearbyVenues', CATALOGUE_TAG],
      }),
      editVenue: build.mutation({
        ...calling(operations.editVenue),
        invalidatesTags: ['NearbyVenues'],
      }),
      editBrand: build.mutation({ ...calling(operations.editBrand), ...changesCatalogue }),
      saveBrandCoffee: build.mutation({
        ...calling(operations.saveBrandCoffee),
        ...changesCatalogue,
      }),
      removeBrandCoffee: build.mutation({
        ...calling(operations.removeBrandCoffee),
        ...changesCatalogue,
      }),
    }),
  });
