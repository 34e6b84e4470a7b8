import { SECOND, type EventDetail, type EventSummary } from '@bahane/domain';
import { throttle } from 'es-toolkit/function/throttle';
import { useEffect, useMemo } from 'react';
import { eventsApi, selectListedEvent } from '../../../core/events';
import { problemOf } from '../../../core/runtime';
import { useAppDispatch, useAppSelector } from '../../runtime';
import { useLiveEvent } from '../useLatestEvent';

/** In a rush the seats move with every join, and the rest of the page this often. */
const PAGE_REFRESH = 3 * SECOND;
const NOT_KNOWN_YET = { host: null, ownArrival: null, awaitsSeat: false, inviteeIds: [] };

/** An event's page. Until it comes, the row of any cached list stands in for it. */
export function useEventDetail(eventId: string) {
  const { currentData, error, isError, refetch } = eventsApi.useEventQuery(eventId);
  const listed = useAppSelector((state) => selectListedEvent(state, eventId));
  const isGone = error !== undefined && problemOf(error).code === 'not-found';
  const known: EventDetail | undefined =
    currentData ?? (listed && { ...NOT_KNOWN_YET, event: listed });
  return { detail: isGone ? undefined : known, isGone, failed: isError, onRetry: refetch };
}

/** The event with its live seats. A revision that the page has not seen fetches the page again. */
export function useFollowedEvent(fetched: EventSummary) {
  const dispatch = useAppDispatch();
  const event = useLiveEvent(fetched);
  const { id } = event;
  const refresh = useMemo(
    () =>
      throttle(
        () => void dispatch(eventsApi.util.invalidateTags([{ type: 'Events', id }])),
        PAGE_REFRESH,
      ),
    [dispatch, id],
  );
  useEffect(() => {
    if (event.revision > fetched.revision) refresh();
  }, [event.revision, fetched.revision, refresh]);
  useEffect(() => refresh.cancel, [refresh]);
  return { event, refresh };
}
