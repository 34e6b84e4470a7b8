import type { EventSummary, LiveSeats } from '@bahane/domain';
import { maxBy } from 'es-toolkit/array/maxBy';
import { liveQuery, type State } from '../runtime';
import { eventsApi } from './endpoints';

export const liveSeats = liveQuery<LiveSeats | null, string>(
  'seats',
  (listener, { documents }, seatsKey) => documents.watch(`eventSeats/${seatsKey}`, listener),
);

/** The newest copy of an event in any cached list, so that its page opens at once, and offline. */
export function selectListedEvent(state: State, eventId: string): EventSummary | undefined {
  const { endpoints, util } = eventsApi;
  const pages = [
    ...util
      .selectCachedArgsForQuery(state, 'nearbyEvents')
      .map((filter) => endpoints.nearbyEvents.select(filter)(state)),
    ...util
      .selectCachedArgsForQuery(state, 'myEvents')
      .map((period) => endpoints.myEvents.select(period)(state)),
  ].flatMap(({ data }) => data?.pages ?? []);
  const atVenues = util
    .selectCachedArgsForQuery(state, 'venueEvents')
    .flatMap((venueId) => endpoints.venueEvents.select(venueId)(state).data ?? []);
  const live = util
    .selectCachedArgsForQuery(state, 'coffeeNow')
    .flatMap((filter) => endpoints.coffeeNow.select(filter)(state).data ?? []);

  const listed = [
    ...pages.flatMap(({ events }) => events),
    ...atVenues,
    ...live.map(({ event }) => event),
  ];
  return maxBy(
    listed.filter(({ id }) => id === eventId),
    ({ revision }) => revision,
  );
}
