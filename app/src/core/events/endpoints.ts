import {
  eventsOperations as operations,
  type EventCursor,
  type EventFilter,
  type EventPage,
  type InputOf,
  type OutputOf,
} from '@bahane/domain';
import { requirePosition } from '../account';
import { api, byCursor, calling, running, type PageRequest } from '../runtime';
import { PEOPLE_TAG } from '../safety';
import { publishEvent } from './publishEvent';

export type MyEventsPeriod = InputOf<typeof operations.listMyEvents>['period'];
type Cursor = EventCursor | null;

// A block can hide an event as well as a person.
const showsEvents = { providesTags: ['Events', PEOPLE_TAG] } as const;
const showsOneEvent = {
  providesTags: (_: unknown, __: unknown, id: string) =>
    [{ type: 'Events', id }, PEOPLE_TAG] as const,
};
const changesEvents = { invalidatesTags: ['Events'] } as const;
/** For what shows on an event's own page and in no list. */
const changesOnePage = {
  invalidatesTags: (_: unknown, __: unknown, { eventId }: { eventId: string }) =>
    [{ type: 'Events', id: eventId }] as const,
};

const ownEvents = (scope: { hostedOnly: boolean }) => ({
  ...running(
    ({ queryArg: period, pageParam: after }: PageRequest<MyEventsPeriod, Cursor>, { server }) =>
      server.call(operations.listMyEvents, { ...scope, period, after }),
  ),
  infiniteQueryOptions: byCursor,
  ...showsEvents,
});

export const eventsApi = api
  .enhanceEndpoints({ addTagTypes: ['Events', PEOPLE_TAG] })
  .injectEndpoints({
    endpoints: (build) => ({
      nearbyEvents: build.infiniteQuery<EventPage, EventFilter, Cursor>({
        ...running(
          (
            { queryArg, pageParam: after }: PageRequest<EventFilter, Cursor>,
            { server },
            { getState },
          ) =>
            server.call(operations.listEvents, {
              ...queryArg,
              position: requirePosition(getState()),
              after,
            }),
        ),
        infiniteQueryOptions: byCursor,
        ...showsEvents,
      }),
      coffeeNow: build.query({
        ...running((filter: Omit<EventFilter, 'when'>, { server }, { getState }) =>
          server.call(operations.listCoffeeNow, {
            ...filter,
            position: requirePosition(getState()),
          }),
        ),
        ...showsEvents,
      }),
      coffeeNowCafe: build.query({
        ...running((startsInMinutes: number, { server }, { getState }) =>
          server.call(operations.suggestCoffeeNowCafe, {
            startsInMinutes,
            position: requirePosition(getState()),
          }),
        ),
        ...showsEvents,
      }),
      myEvents: build.infiniteQuery<EventPage, MyEventsPeriod, Cursor>(
        ownEvents({ hostedOnly: false }),
      ),
      hostedEvents: build.infiniteQuery<EventPage, MyEventsPeriod, Cursor>(
        ownEvents({ hostedOnly: true }),
      ),
      venueEvents: build.query({
        ...running((venueId: string, { server }) =>
          server.call(operations.listVenueEvents, { venueId }),
        ),
        ...showsEvents,
      }),
      event: build.query({
        ...running((eventId: string, { server }) => server.call(operations.getEvent, { eventId })),
        ...showsOneEvent,
      }),
      attendees: build.infiniteQuery<OutputOf<typeof operations.listAttendees>, string, number>({
        ...running(
          ({ queryArg: eventId, pageParam: offset }: PageRequest<string, number>, { server }) =>
            server.call(operations.listAttendees, { eventId, offset }),
        ),
        infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextOffset },
        ...showsOneEvent,
      }),

      createEvent: build.mutation({ ...publishEvent, ...changesEvents }),
      hostCoffeeNow: build.mutation({ ...calling(operations.hostCoffeeNow), ...changesEvents }),
      editEvent: build.mutation({ ...calling(operations.editEvent), ...changesEvents }),
      cancelEvent: build.mutation({ ...calling(operations.cancelEvent), ...changesEvents }),
      inviteToEvent: build.mutation({ ...calling(operations.inviteToEvent), ...changesEvents }),
      removeAttendee: build.mutation({ ...calling(operations.removeAttendee), ...changesEvents }),
      joinEvent: build.mutation({ ...calling(operations.joinEvent), ...changesEvents }),
      leaveEvent: build.mutation({ ...calling(operations.leaveEvent), ...changesEvents }),
      markArrival: build.mutation({ ...calling(operations.markArrival), ...changesOnePage }),
      setSeatAlert: build.mutation({ ...calling(operations.setSeatAlert), ...changesOnePage }),
      addToCalendar: build.mutation(
        running(async (eventId: string, { server, device }) => {
          const text = await server.call(operations.getEventCalendar, { eventId });
          await device.shareFile({
            name: 'bahane.ics',
            mimeType: 'text/calendar',
            write: (append) => append(text),
          });
        }),
      ),
    }),
  });
