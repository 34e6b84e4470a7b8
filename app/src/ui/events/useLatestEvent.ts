import type { EventSummary, LiveSeats } from '@bahane/domain';
import { eventsApi, liveSeats } from '../../core/events';
import { useLive } from '../runtime';

// Live seats come with the id of their own document.
const updated = (event: EventSummary, news: LiveSeats | null | undefined): EventSummary =>
  news && news.revision > event.revision ? { ...event, ...news, id: event.id } : event;

/** A listed event, with whatever its own page has learned since the list was fetched. */
export function useLatestEvent(listed: EventSummary): EventSummary {
  return updated(listed, eventsApi.endpoints.event.useQueryState(listed.id).currentData?.event);
}

/** An event whose seats follow the server for as long as it is on screen. */
export function useLiveEvent(event: EventSummary): EventSummary {
  return updated(event, useLive(liveSeats, event.seatsKey).data);
}
