import {
  eventStatusAt,
  MINUTE,
  NO_EVENT_FILTER,
  passesEventFilter,
  type EventFilter,
} from '@bahane/domain';
import { useIsFocused } from '@react-navigation/native';
import { omit } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { selectViewpoint } from '../../../core/account';
import { eventFilterChanged, eventsApi, selectEventFilter } from '../../../core/events';
import { selectIsInFront } from '../../../core/runtime';
import {
  pagingOf,
  useAppDispatch,
  useAppNavigation,
  useAppSelector,
  useIsOnline,
  useNow,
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

/** A tab stays mounted, so coming back to it would otherwise fetch nothing. */
function useRefreshOnReturn({
  refetch,
  fulfilledTimeStamp = 0,
}: {
  refetch: () => unknown;
  fulfilledTimeStamp?: number;
}) {
  const navigation = useAppNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (Date.now() - fulfilledTimeStamp > LIVE_REFRESH) refetch();
      }),
    [navigation, refetch, fulfilledTimeStamp],
  );
}

function useLiveTables(filter: EventFilter) {
  const isFocused = useIsFocused();
  const isWatched = useAppSelector(selectIsInFront) && isFocused;
  const now = useNow(COUNTDOWN_STEP);
  const query = eventsApi.useCoffeeNowQuery(omit(filter, ['when']), {
    pollingInterval: isWatched ? LIVE_REFRESH : 0,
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
  const list = eventsApi.useNearbyEventsInfiniteQuery(filter);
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
