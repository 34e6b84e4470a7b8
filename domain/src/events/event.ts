import type { Mood } from '../account';
import { DAY, HOUR, startOfIstanbulDay } from '../kernel';
import type { Position } from '../places';
import { LINK_PREFIX } from '../transport';

export const EVENT_TYPES = ['meetup', 'cupping', 'workshop', 'festival'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_VISIBILITIES = ['public', 'inviteOnly'] as const;

export const ARRIVALS = ['onMyWay', 'here', 'cantCome'] as const;
export type Arrival = (typeof ARRIVALS)[number];

export const EVENT_SEATS = { min: 2, max: 200, usual: 6 };
/** For a host who has set no mood of their own. */
export const USUAL_EVENT_MOOD: Mood = 'chatty';
export const LONGEST_EVENT = 7 * DAY;
export const REMINDER_LEAD = 2 * HOUR;

export interface EventPlace {
  name: string;
  address: string;
  position: Position;
}

/** `events/{id}`. No client reads it: a member receives an EventSummary, if they may see it. */
export interface CoffeeEvent {
  id: string;
  hostId: string;
  title: string;
  description: string;
  type: EventType;
  mood: Mood;
  startsAt: number;
  endsAt: number;
  /** Null for a pin on the map. */
  venueId: string | null;
  place: EventPlace;
  cityId: string;
  /** Seats, the host's included. */
  capacity: number;
  visibility: (typeof EVENT_VISIBILITIES)[number];
  ticketNote: string;
  earlyAccessUntil: number | null;
  status: 'scheduled' | 'cancelled' | 'ended';
  isCoffeeNow: boolean;
  /** Who holds a seat, in the order of joining, so the host comes first. */
  attendeeIds: string[];
  inviteeIds: string[];
  /** Whom the host has removed. They cannot come back. */
  removedIds: string[];
  /** It outlasts a seat, so leaving and joining again earns no second reminder. */
  remindedIds: string[];
  /** The secret id of its LiveSeats. */
  seatsKey: string;
  revision: number;
  createdAt: number;
}

/** `attendances/{eventId}_{userId}`, one per seat. The host and venue are copied, to count by. */
export interface Attendance extends Pick<CoffeeEvent, 'hostId' | 'venueId'> {
  eventId: string;
  userId: string;
  isHost: boolean;
  joinedAt: number;
  reminderSent: boolean;
  arrival: Arrival | null;
}

/** `eventSeats/{seatsKey}`: what an open event listens to. It names no event and no member. */
export interface LiveSeats extends Pick<CoffeeEvent, 'capacity' | 'revision'> {
  seatsTaken: number;
}

type Timing = Pick<CoffeeEvent, 'status' | 'startsAt' | 'endsAt'>;

export function liveSeatsOf({ capacity, attendeeIds, revision }: CoffeeEvent): LiveSeats {
  return { capacity, seatsTaken: attendeeIds.length, revision };
}

export const seatsLeft = ({ capacity, seatsTaken }: LiveSeats): number => capacity - seatsTaken;

export const isEventFull = (event: CoffeeEvent): boolean => seatsLeft(liveSeatsOf(event)) <= 0;

export const holdsSeat = (event: CoffeeEvent, memberId: string): boolean =>
  event.attendeeIds.includes(memberId);

/** The clock ends an event, whether or not the sweep has recorded that yet. */
export function eventStatusAt({ status, endsAt }: Timing, now: number): CoffeeEvent['status'] {
  return status === 'scheduled' && endsAt <= now ? 'ended' : status;
}

/** When the next reminder is due, or null if nobody is owed one. */
export function reminderDueAt(event: CoffeeEvent): number | null {
  const isOwed = event.attendeeIds.some((id) => !event.remindedIds.includes(id));
  const hasReminder = event.status === 'scheduled' && !event.isCoffeeNow;
  return hasReminder && isOwed ? event.startsAt - REMINDER_LEAD : null;
}

/** Whether attendees can say how they are getting on. A start just past midnight opens earlier. */
export function isEventDay(event: Timing, now: number): boolean {
  const opensAt = Math.min(startOfIstanbulDay(event.startsAt), event.startsAt - REMINDER_LEAD);
  return now >= opensAt && eventStatusAt(event, now) === 'scheduled';
}

export const eventPath = (eventId: string): string => `/events/${eventId}`;
export const eventLink = (eventId: string): string => LINK_PREFIX + eventPath(eventId).slice(1);
