import { z } from 'zod/v3';
import { MOODS } from '../account';
import { DAY, HOUR, idSchema, MINUTE, problem, publicText, startOfIstanbulDay } from '../kernel';
import { VENUE_NAME_LENGTH, venueFields } from '../spots';
import {
  EVENT_SEATS,
  EVENT_TYPES,
  EVENT_VISIBILITIES,
  LONGEST_EVENT,
  type CoffeeEvent,
} from './event';

export const EVENT_TITLE_LENGTH = { min: 4, max: 60 };
export const EVENT_DESCRIPTION_LENGTH = { max: 1000 };
export const TICKET_NOTE_LENGTH = { max: 200 };
export const MAX_EVENT_INVITES_AT_ONCE = 50;
const WEEK = 7 * DAY;
const EVENT_HORIZON = 365 * DAY;
/** A start of "now" is still good after the minutes that the form takes. */
const START_GRACE = 15 * MINUTE;

/** A venue or a pin. The name is for the form: the server takes it from the venue or the district. */
const eventPlaceSchema = z.object({
  venueId: idSchema.nullable(),
  name: z.string().max(VENUE_NAME_LENGTH.max),
  position: venueFields.shape.position,
});
export type EventPlaceChoice = z.output<typeof eventPlaceSchema>;

export const invitedMatchesSchema = z.array(idSchema).max(MAX_EVENT_INVITES_AT_ONCE);

const timeSchema = z
  .object({ startsAt: z.number().int(), endsAt: z.number().int() })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, problem('ends-before-start'))
  .refine(
    ({ startsAt, endsAt }) => endsAt - startsAt <= LONGEST_EVENT,
    problem('event-too-long', { days: LONGEST_EVENT / DAY }),
  );

/** What a host says of an event, when creating it and when editing it. */
export const eventFields = z.object({
  title: publicText(EVENT_TITLE_LENGTH),
  description: publicText({ ...EVENT_DESCRIPTION_LENGTH, multiline: true }),
  type: z.enum(EVENT_TYPES),
  mood: z.enum(MOODS),
  time: timeSchema,
  place: eventPlaceSchema,
  capacity: z.number().int().min(EVENT_SEATS.min).max(EVENT_SEATS.max),
  visibility: z.enum(EVENT_VISIBILITIES),
  ticketNote: publicText(TICKET_NOTE_LENGTH),
  earlyAccess: z.boolean(),
});
export type EventFields = z.output<typeof eventFields>;

/** What the form offers first: tomorrow from 14:00 to 16:00. */
export function usualEventTime(now: number): EventFields['time'] {
  const tomorrow = startOfIstanbulDay(now) + DAY;
  return { startsAt: tomorrow + 14 * HOUR, endsAt: tomorrow + 16 * HOUR };
}

/** For a copy of an event: the same weekday and hours, in the first later week that is still ahead. */
export function repeatedEventTime(
  { startsAt, endsAt }: EventFields['time'],
  now: number,
): EventFields['time'] {
  const shift = WEEK * Math.max(1, Math.ceil((now - startsAt) / WEEK));
  return { startsAt: startsAt + shift, endsAt: endsAt + shift };
}

export function eventStartProblem(
  startsAt: number,
  now: number,
): 'starts-in-past' | 'starts-too-late' | null {
  if (startsAt < now - START_GRACE) return 'starts-in-past';
  return startsAt > now + EVENT_HORIZON ? 'starts-too-late' : null;
}

/** Whether the fields add something of the Business tier. A lapsed host keeps what was there. */
export function needsBusinessTier(
  { type, ticketNote, earlyAccess }: Pick<EventFields, 'type' | 'ticketNote' | 'earlyAccess'>,
  before?: Pick<CoffeeEvent, 'type' | 'ticketNote' | 'earlyAccessUntil'>,
): boolean {
  return (
    (type !== 'meetup' && type !== before?.type) ||
    (ticketNote !== '' && ticketNote !== before?.ticketNote) ||
    (earlyAccess && !before?.earlyAccessUntil)
  );
}
