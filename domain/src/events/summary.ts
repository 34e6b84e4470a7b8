import { pick } from 'es-toolkit/object/pick';
import type { MemberSummary } from '../account';
import {
  eventStatusAt,
  holdsSeat,
  liveSeatsOf,
  type Arrival,
  type CoffeeEvent,
  type LiveSeats,
} from './event';

const SHOWN_FIELDS = [
  'id',
  'title',
  'description',
  'type',
  'mood',
  'startsAt',
  'endsAt',
  'venueId',
  'place',
  'visibility',
  'ticketNote',
  'earlyAccessUntil',
  'isCoffeeNow',
  'seatsKey',
  'createdAt',
] as const;

/** An event as one member sees it. It names no other member. */
export interface EventSummary
  extends Pick<CoffeeEvent, (typeof SHOWN_FIELDS)[number] | 'status'>, LiveSeats {
  role: 'host' | 'attendee' | 'invitee' | 'visitor';
}

export interface EventPerson extends MemberSummary {
  /** With the viewer. Null for the viewer themselves. */
  score: number | null;
}

export interface Attendee extends EventPerson {
  isHost: boolean;
  /** Told only to those who hold a seat. */
  arrival: Arrival | null;
}

export interface AttendeePage {
  attendees: Attendee[];
  /** Told only to the host: a name for each guest who is left out, which serves to remove them. */
  aliases: string[];
  nextOffset: number | null;
}

export interface HostedEvent {
  event: EventSummary;
  /** Null when the host is blocked, paused or hidden. */
  host: EventPerson | null;
}

export interface EventDetail extends HostedEvent {
  ownArrival: Arrival | null;
  awaitsSeat: boolean;
  /** Told only to the host. */
  inviteeIds: string[];
}

export function eventRoleOf(event: CoffeeEvent, memberId: string): EventSummary['role'] {
  if (event.hostId === memberId) return 'host';
  if (holdsSeat(event, memberId)) return 'attendee';
  return event.inviteeIds.includes(memberId) ? 'invitee' : 'visitor';
}

export const isGoing = ({ role }: Pick<EventSummary, 'role'>): boolean =>
  role === 'host' || role === 'attendee';

export function eventSummaryFor(viewerId: string, event: CoffeeEvent, now: number): EventSummary {
  return {
    ...pick(event, SHOWN_FIELDS),
    ...liveSeatsOf(event),
    status: eventStatusAt(event, now),
    role: eventRoleOf(event, viewerId),
  };
}
