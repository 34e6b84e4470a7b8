import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';
import { z } from 'zod/v3';
import { DAY, MINUTE, startOfIstanbulDay, toIstanbulClock } from '../kernel';

export const MINUTES_PER_DAY = 24 * 60;
/** From Monday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
const MAX_SHIFTS_PER_WEEK = 21;

const shiftSchema = z
  .object({
    day: z.number().int().min(0).max(6),
    /** Minutes after that day's midnight, so that 02:00 the next morning is 1560. */
    opens: z.number().int().min(0).lt(MINUTES_PER_DAY),
    closes: z.number().int(),
  })
  .refine(({ opens, closes }) => closes > opens && closes - opens <= MINUTES_PER_DAY);
export type Shift = z.infer<typeof shiftSchema>;

/** A usual week. A day can have several shifts, or none. */
export const openingHoursSchema = z.array(shiftSchema).min(1).max(MAX_SHIFTS_PER_WEEK);
export type OpeningHours = Shift[];

/** Reads two clock times as a sign on the door means them: 18:00–02:00 ends the next morning. */
export function shiftOf(day: number, opens: number, closes: number): Shift {
  return { day, opens, closes: closes > opens ? closes : closes + MINUTES_PER_DAY };
}

export type OpenState =
  | { status: 'unknown' }
  /** `closesAt` is null for a venue that never closes. */
  | { status: 'open'; closesAt: number | null }
  | { status: 'closed'; opensAt: number };

export const weekdayOf = (epochMs: number): number => (toIstanbulClock(epochMs).getDay() + 6) % 7;

/** Yesterday's shifts, which may still run, and those of the week ahead. */
function shiftsAround(hours: OpeningHours, now: number) {
  return range(-1, WEEKDAYS.length + 1).flatMap((daysAhead) => {
    const midnight = startOfIstanbulDay(now) + daysAhead * DAY;
    const weekday = weekdayOf(midnight);
    return hours
      .filter(({ day }) => day === weekday)
      .map(({ opens, closes }) => ({
        from: midnight + opens * MINUTE,
        to: midnight + closes * MINUTE,
      }));
  });
}

export function openStateOf(hours: OpeningHours | null, now: number): OpenState {
  const shifts = shiftsAround(hours ?? [], now);
  const endOfRun = (time: number): number => {
    const running = maxBy(
      shifts.filter(({ from, to }) => from <= time && time < to),
      ({ to }) => to,
    );
    return running ? endOfRun(running.to) : time;
  };
  const closesAt = endOfRun(now);
  if (closesAt > now) {
    return { status: 'open', closesAt: closesAt - now < WEEKDAYS.length * DAY ? closesAt : null };
  }
  const next = minBy(
    shifts.filter(({ from }) => from > now),
    ({ from }) => from,
  );
  return next ? { status: 'closed', opensAt: next.from } : { status: 'unknown' };
}
