import type { Venue } from '@bahane/domain';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { liveVenue, selectListedVenue, spotsApi, type VenueQuery } from '../../core/spots';
import { useAppSelector, useLive } from '../runtime';

interface PagedQuery {
  isError: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  refetch: () => unknown;
  fetchNextPage: () => unknown;
}

export const pagingOf = (list: PagedQuery) => ({
  failed: list.isError,
  onRefresh: list.refetch,
  onEndReached: list.hasNextPage ? list.fetchNextPage : undefined,
  loadingMore: list.isFetchingNextPage,
});

/** Venues nearest first, shaped as PagedList takes them. */
export function useNearbyVenues(query: VenueQuery) {
  const list = spotsApi.useNearbyVenuesInfiniteQuery(query);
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
  const venue: Venue | null | undefined = error?.kind === 'refusal' ? null : (data ?? listed);
  return { venue, failed: isError, onRetry: refetch };
}
