import {
  DAY,
  MINUTE,
  MINUTES_PER_DAY,
  openingHoursSchema,
  WEEKDAYS,
  type OpeningHours,
  type Shift,
} from '@bahane/domain';
import { attempt, differenceBy, isEqual, sortBy } from 'es-toolkit';
import OsmHours from 'opening_hours';

/** The library must have some country's holidays to accept "PH". None falls in the weeks below. */
const ANYWHERE = { lat: 41, lon: 29, address: { country_code: 'de', state: 'Berlin' } };
/** A Monday in each season, in local time as the library expects. */
const MONDAYS = ['2027-01-18', '2027-04-12', '2027-07-12', '2027-10-11'].map(
  (day) => new Date(`${day}T00:00`),
);

const CLOSURE = /\b(off|closed|kapal[ıi])\s*$/i;
/** "08:00-23:00+" is open at least until 23:00. */
const OR_LATER = /(-\s*\d\d?:\d\d)\+/g;
const BY_THE_SUN = /sunrise|sunset|dawn|dusk/i;

/** Cuts minutes since Monday into shifts. Only what runs past a whole day is cut at midnight. */
function shiftsBetween(from: number, to: number): Shift[] {
  const day = Math.floor(from / MINUTES_PER_DAY);
  const midnight = day * MINUTES_PER_DAY;
  const end = to - from > MINUTES_PER_DAY ? midnight + MINUTES_PER_DAY : to;
  const shift = { day, opens: from - midnight, closes: end - midnight };
  return end < to ? [shift, ...shiftsBetween(end, to)] : [shift];
}

function shiftsOfRule(rule: string, monday: Date): Shift[] {
  const dayAfter = (days: number) => new Date(monday.getTime() + days * DAY);
  const minuteOf = (date: Date) => (date.getTime() - monday.getTime()) / MINUTE;
  return new OsmHours(rule, ANYWHERE)
    .getOpenIntervals(dayAfter(-1), dayAfter(WEEKDAYS.length + 1))
    .flatMap(([from, to, isGuess]) => {
      if (isGuess) throw new Error('It names no closing time');
      return shiftsBetween(minuteOf(from), minuteOf(to));
    })
    .filter(({ day }) => day >= 0 && day < WEEKDAYS.length);
}

/**
 * Rules are read one by one, each replacing the days that it names. Read together, Saturday's rule
 * would end Friday's 18:00-02:00 at midnight, which no mapper means.
 */
function applyRule(week: Shift[], rule: string, monday: Date): Shift[] {
  const isClosure = CLOSURE.test(rule);
  const shifts = shiftsOfRule(rule.replace(CLOSURE, '').replace(OR_LATER, '$1'), monday);
  if (isClosure && shifts.some(({ opens, closes }) => closes - opens < MINUTES_PER_DAY)) {
    throw new Error('It closes part of a day');
  }
  const kept = differenceBy(week, shifts, ({ day }) => day);
  return isClosure ? kept : [...kept, ...shifts];
}

/** OpenStreetMap's `opening_hours` as one usual week. Null if it is unreadable, vague or seasonal. */
export function weeklyHoursOf(text: string): OpeningHours | null {
  if (BY_THE_SUN.test(text)) return null;
  const rules = text.split(';').filter((rule) => rule.trim());
  const [, weeks] = attempt(() =>
    MONDAYS.map((monday) =>
      rules.reduce<Shift[]>((week, rule) => applyRule(week, rule, monday), []),
    ),
  );
  const [usual = [], ...others] = weeks ?? [];
  if (others.some((week) => !isEqual(week, usual))) return null;
  return openingHoursSchema.safeParse(sortBy(usual, ['day', 'opens'])).data ?? null;
}
