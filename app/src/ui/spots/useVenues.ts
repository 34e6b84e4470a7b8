import { skipToken } from '@reduxjs/toolkit/query';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';
import { liveVenue, selectListedVenue, spotsApi, type VenueQuery } from '../../core/spots';
import { ONLY_IN_VIEW, pagingOf, useAppSelector, useLive, useRefreshOnReturn } from '../runtime';

/** Venues nearest first, shaped as PagedList takes them. */
export function useNearbyVenues(query: VenueQuery) {
  // Searches have an endpoint of their own, so that they don't crowd lists out of the saved cache.
  const nearby = spotsApi.useNearbyVenuesInfiniteQuery(
    query.text ? skipToken : query,
    ONLY_IN_VIEW,
  );
  const found = spotsApi.useFoundVenuesInfiniteQuery(query.text ? query : skipToken, ONLY_IN_VIEW);
  const list = query.text ? found : nearby;
  useRefreshOnReturn(list);
  const pages = list.currentData?.pages;
  return {
    items: useMemo(
      () =>
        pages &&
        uniqBy(
          pages.flatMap(({ venues }) => venues),
          ({ id }) => id,
        ),
      [pages],
    ),
    ...pagingOf(list),
  };
}

/** One venue, live. Null once the rules say that it is not listed. */
export function useVenue(venueId: string) {
  const { data, error, isError, refetch } = useLive(liveVenue, venueId);
  const listed = useAppSelector((state) => selectListedVenue(state, venueId));
  const venue = error?.kind === 'refusal' ? null : (data ?? listed);
  return { venue, failed: isError, onRetry: refetch };
}
