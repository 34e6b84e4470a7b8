import {
  eventStatusAt,
  MINUTE,
  NO_EVENT_FILTER,
  passesEventFilter,
  type EventFilter,
} from '@bahane/domain';
import { omit } from 'es-toolkit/object/omit';
import { useMemo } from 'react';
import { selectViewpoint } from '../../../core/account';
import { eventFilterChanged, eventsApi, selectEventFilter } from '../../../core/events';
import {
  ONLY_IN_VIEW,
  pagingOf,
  useAppDispatch,
  useAppSelector,
  useIsInView,
  useIsOnline,
  useNow,
  useRefreshOnReturn,
} from '../../runtime';
import { useUnblocked } from '../../safety';
import { COUNTDOWN_STEP } from '../now/Countdown';
import { useEventPages } from '../useEventPages';

const LIVE_REFRESH = MINUTE;

export function useEventFilter() {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectEventFilter);
  const change = (changed: Partial<EventFilter>) => dispatch(eventFilterChanged(changed));
  return {
    filter,
    change,
    activeCount: [filter.when, filter.type, filter.mood].filter(Boolean).length,
  };
}

function useLiveTables(filter: EventFilter) {
  const now = useNow(COUNTDOWN_STEP);
  const query = eventsApi.useCoffeeNowQuery(omit(filter, ['when']), {
    ...ONLY_IN_VIEW,
    pollingInterval: useIsInView() ? LIVE_REFRESH : 0,
  });
  useRefreshOnReturn(query);
  const { data, refetch } = query;
  const open = useMemo(
    () => data?.filter(({ event }) => eventStatusAt(event, now) === 'scheduled'),
    [data, now],
  );
  return { tables: useUnblocked(open, ({ host }) => host?.id ?? ''), refetch };
}

export type EventsModel = ReturnType<typeof useEvents>;

export function useEvents() {
  const filter = useAppSelector(selectEventFilter);
  const position = useAppSelector(selectViewpoint)?.position;
  const isOnline = useIsOnline();
  const now = useNow();
  const list = eventsApi.useNearbyEventsInfiniteQuery(filter, ONLY_IN_VIEW);
  useRefreshOnReturn(list);
  const unfiltered = eventsApi.endpoints.nearbyEvents.useInfiniteQueryState(NO_EVENT_FILTER);
  const live = useLiveTables(filter);
  const fetched = useEventPages(list.currentData?.pages);
  const saved = useEventPages(isOnline ? undefined : unfiltered.data?.pages);

  // Offline, a filter that was never fetched is applied to the list that was.
  const items = useMemo(
    () =>
      fetched?.filter((event) => eventStatusAt(event, now) === 'scheduled') ??
      (position &&
        saved?.filter((event) => passesEventFilter(event, { ...filter, position }, now))),
    [fetched, saved, filter, position, now],
  );

  return {
    tables: live.tables,
    list: {
      ...pagingOf(list),
      items,
      onRefresh: () => Promise.all([list.refetch(), live.refetch()]),
    },
  };
}
