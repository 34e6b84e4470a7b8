import { z } from 'zod/v3';
import { HOUR, MINUTE, toIstanbulClock } from '../kernel';
import { EVENT_SEATS } from './event';
import { eventFields, type EventFields } from './fields';
import { SMALL_TABLE_SEATS } from './visibility';

export const COFFEE_NOW_SEATS = { min: EVENT_SEATS.min, max: SMALL_TABLE_SEATS, usual: 4 };
export const COFFEE_NOW_START_MINUTES = { choices: [0, 15, 30, 60], usual: 15, max: 60 };
const COFFEE_NOW_LENGTH = HOUR;
/** A cafe further off than this is no place for a coffee now. */
export const COFFEE_NOW_CAFE_KM = 3;

export const COFFEE_NOW_ALERTS = {
  minScore: 50,
  perMeetup: 20,
  perMemberPerDay: 3,
  quietFromHour: 23,
  quietUntilHour: 8,
};

export const coffeeNowFields = eventFields.pick({ title: true, mood: true, place: true }).extend({
  startsInMinutes: z.number().int().min(0).max(COFFEE_NOW_START_MINUTES.max),
  capacity: z.number().int().min(COFFEE_NOW_SEATS.min).max(COFFEE_NOW_SEATS.max),
});
export type CoffeeNowFields = z.output<typeof coffeeNowFields>;

export function coffeeNowTime(startsInMinutes: number, now: number): EventFields['time'] {
  const startsAt = now + startsInMinutes * MINUTE;
  return { startsAt, endsAt: startsAt + COFFEE_NOW_LENGTH };
}

export function coffeeNowAsEvent(
  { startsInMinutes, ...fields }: CoffeeNowFields,
  now: number,
): EventFields {
  return {
    ...fields,
    description: '',
    type: 'meetup',
    time: coffeeNowTime(startsInMinutes, now),
    visibility: 'public',
    ticketNote: '',
    earlyAccess: false,
  };
}

export function isQuietHour(now: number): boolean {
  const hour = toIstanbulClock(now).getHours();
  return hour >= COFFEE_NOW_ALERTS.quietFromHour || hour < COFFEE_NOW_ALERTS.quietUntilHour;
}
