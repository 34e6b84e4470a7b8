import { adsOperations } from '@bahane/domain';
import { api, running } from '../runtime';
import { PEOPLE_TAG } from '../safety';

export const adsApi = api.enhanceEndpoints({ addTagTypes: [PEOPLE_TAG] }).injectEndpoints({
  endpoints: (build) => ({
    /** The server knows the member's city. It is the key here, so that a move brings other ads. */
    ads: build.query({
      ...running((_cityId: string, { server }) => server.call(adsOperations.listAds, {})),
      providesTags: [PEOPLE_TAG],
    }),
  }),
});
