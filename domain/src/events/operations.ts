import { z } from 'zod/v3';
import { defineOperations, idSchema, perDay, perHour, returns } from '../kernel';
import { positionSchema } from '../places';
import type { Venue } from '../spots';
import { coffeeNowFields } from './coffeeNow';
import { ARRIVALS } from './event';
import { eventFields, invitedMatchesSchema } from './fields';
import { eventFilterSchema } from './filter';
import type { AttendeePage, EventDetail, EventSummary, HostedEvent } from './summary';

export const EVENTS_PER_PAGE = 20;
export const ATTENDEES_PER_PAGE = 12;
export const COFFEE_NOW_SHOWN = 10;
export const VENUE_EVENTS_SHOWN = 10;

/** The last event of a page. It is one that the member saw, so a cursor tells them nothing new. */
const eventCursor = z.object({
  id: idSchema,
  startsAt: z.number(),
  endsAt: z.number(),
  position: positionSchema,
});
export type EventCursor = z.infer<typeof eventCursor>;

export interface EventPage {
  events: EventSummary[];
  next: EventCursor | null;
}

/** The position serves this one answer and is never stored. */
const nearby = eventFilterSchema.extend({ position: positionSchema });
const oneEvent = z.object({ eventId: idSchema });

const HOSTING_REFUSALS = [
  'business-only',
  'starts-in-past',
  'starts-too-late',
  'ends-in-past',
  'venue-gone',
] as const;

export const eventsOperations = defineOperations({
  /** Planned events, soonest first. */
  listEvents: {
    access: 'member',
    input: nearby.extend({ after: eventCursor.nullish() }),
    output: returns<EventPage>(),
  },
  /** Spontaneous meetups. The caller's own comes first, wherever it is. */
  listCoffeeNow: {
    access: 'member',
    input: nearby.omit({ when: true }),
    output: returns<HostedEvent[]>(),
  },
  listVenueEvents: {
    access: 'member',
    input: z.object({ venueId: idSchema }),
    output: returns<EventSummary[]>(),
  },
  /** What the caller hosts, has joined or is invited to. */
  listMyEvents: {
    access: 'member',
    input: z.object({
      period: z.enum(['upcoming', 'past']),
      hostedOnly: z.boolean().default(false),
      after: eventCursor.nullish(),
    }),
    output: returns<EventPage>(),
  },
  getEvent: { access: 'member', input: oneEvent, output: returns<EventDetail>() },
  listAttendees: {
    access: 'member',
    input: oneEvent.extend({ offset: z.number().int().min(0).default(0) }),
    output: returns<AttendeePage>(),
  },
  /** The text of an .ics file. */
  getEventCalendar: { access: 'member', input: oneEvent, output: returns<string>() },
  /** The nearest cafe that suits a coffee now, if any does. */
  suggestCoffeeNowCafe: {
    access: 'member',
    input: coffeeNowFields.pick({ startsInMinutes: true }).extend({ position: positionSchema }),
    output: returns<Venue | null>(),
  },

  createEvent: {
    access: 'member',
    input: eventFields.extend({ clientId: idSchema, matchIds: invitedMatchesSchema }),
    output: returns<EventSummary>(),
    refusals: HOSTING_REFUSALS,
    rate: perDay(40),
  },
  hostCoffeeNow: {
    access: 'member',
    input: coffeeNowFields.extend({ clientId: idSchema }),
    output: returns<EventSummary>(),
    refusals: ['already-hosting', 'venue-gone'],
    rate: perDay(12),
  },
  editEvent: {
    access: 'member',
    input: eventFields.merge(oneEvent),
    output: returns<EventSummary>(),
    refusals: [...HOSTING_REFUSALS, 'event-over', 'seats-already-taken'],
    rate: perHour(30),
  },
  cancelEvent: {
    access: 'member',
    input: oneEvent,
    output: returns<EventSummary>(),
    refusals: ['event-over'],
    rate: perHour(60),
  },
  inviteToEvent: {
    access: 'member',
    input: oneEvent.extend({ matchIds: invitedMatchesSchema }),
    output: returns<EventSummary>(),
    refusals: ['event-over'],
    rate: perHour(30),
  },
  /** `memberId` may be the guest's alias. */
  removeAttendee: {
    access: 'member',
    input: oneEvent.extend({ memberId: idSchema }),
    output: returns<EventSummary>(),
    refusals: ['event-over', 'host-cannot-leave'],
    rate: perHour(200),
  },

  joinEvent: {
    access: 'member',
    input: oneEvent,
    output: returns<EventSummary>(),
    refusals: ['event-full', 'event-over'],
    rate: perHour(60),
  },
  leaveEvent: {
    access: 'member',
    input: oneEvent,
    output: returns<EventSummary>(),
    refusals: ['host-cannot-leave', 'event-over'],
    rate: perHour(60),
  },
  markArrival: {
    access: 'member',
    input: oneEvent.extend({ arrival: z.enum(ARRIVALS).nullable() }),
    output: returns(),
    refusals: ['not-event-day'],
    rate: perHour(60),
  },
  setSeatAlert: {
    access: 'member',
    input: oneEvent.extend({ isOn: z.boolean() }),
    output: returns(),
    refusals: ['event-over', 'seat-is-free'],
    rate: perHour(60),
  },
});
