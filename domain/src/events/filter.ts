import { z } from 'zod/v3';
import { MOODS } from '../account';
import { DAY, MINUTE, startOfIstanbulDay } from '../kernel';
import { distanceKm, type Position } from '../places';
import { weekdayOf, WEEKDAYS } from '../spots';
import { COFFEE_NOW_START_MINUTES } from './coffeeNow';
import { EVENT_TYPES, type CoffeeEvent } from './event';

export const EVENT_RADIUS_KM = { min: 1, max: 50, usual: 10 };
export const EVENT_PERIODS = ['now', 'today', 'week'] as const;

/** Any instant of the first day and of the last. */
const pickedDays = z
  .object({ firstDay: z.number().int().safe(), lastDay: z.number().int().safe() })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay);
export type PickedDays = z.infer<typeof pickedDays>;

/** Null leaves a filter off. */
export const eventFilterSchema = z.object({
  when: z.union([z.enum(EVENT_PERIODS), pickedDays]).nullable(),
  mood: z.enum(MOODS).nullable(),
  type: z.enum(EVENT_TYPES).nullable(),
  radiusKm: z.number().min(EVENT_RADIUS_KM.min).max(EVENT_RADIUS_KM.max),
});
export type EventFilter = z.infer<typeof eventFilterSchema>;

export const NO_EVENT_FILTER: EventFilter = {
  when: null,
  mood: null,
  type: null,
  radiusKm: EVENT_RADIUS_KM.usual,
};

const lastInstantOfDay = (at: number) => startOfIstanbulDay(at) + DAY - 1;

function latestStart(when: EventFilter['when'], now: number): number {
  if (when === null) return Number.MAX_SAFE_INTEGER;
  if (when === 'now') return now + COFFEE_NOW_START_MINUTES.max * MINUTE;
  if (when === 'today') return lastInstantOfDay(now);
  if (when === 'week') return lastInstantOfDay(now + (WEEKDAYS.length - 1 - weekdayOf(now)) * DAY);
  return lastInstantOfDay(when.lastDay);
}

/** A period holds every event that overlaps it and is not over yet. */
export function eventWindowOf(when: EventFilter['when'], now: number) {
  const opensAt = when && typeof when === 'object' ? startOfIstanbulDay(when.firstDay) : now;
  return { endsAfter: Math.max(now, opensAt), startsBy: latestStart(when, now) };
}

export function passesEventFilter(
  event: Pick<CoffeeEvent, 'status' | 'startsAt' | 'endsAt' | 'mood' | 'type' | 'place'>,
  { when, mood, type, radiusKm, position }: EventFilter & { position: Position },
  now: number,
): boolean {
  const { endsAfter, startsBy } = eventWindowOf(when, now);
  return (
    event.status === 'scheduled' &&
    event.endsAt > endsAfter &&
    event.startsAt <= startsBy &&
    (mood === null || event.mood === mood) &&
    (type === null || event.type === type) &&
    distanceKm(position, event.place.position) <= radiusKm
  );
}
