interface PagedQuery {
  isError: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  refetch: () => unknown;
  fetchNextPage: () => unknown;
}

/** An infinite query's state, as PagedList takes it. */
export const pagingOf = (list: PagedQuery) => ({
  failed: list.isError,
  onRefresh: list.refetch,
  onEndReached: list.hasNextPage ? list.fetchNextPage : undefined,
  loadingMore: list.isFetchingNextPage,
});
