import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '../kernel';
import {
  hoursFromRows,
  openingHoursSchema,
  openStateOf,
  rowsFromHours,
  shiftOf,
  WEEKDAYS,
} from '.';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'next Mon'];
const MONDAY = Date.parse('2027-01-04T00:00+03:00');
const at = (day, hour) => MONDAY + (DAYS.indexOf(day) * 24 + hour) * 60 * MINUTE;
const shift = (day, opens, closes) => shiftOf(DAYS.indexOf(day), opens * 60, closes * 60);

describe('openStateOf', () => {
  it('keeps Friday 18:00–02:00 open on Saturday at 01:00, and shut from 02:00', () => {
    const hours = [shift('Fri', 18, 2)];
    expect(openStateOf(hours, at('Sat', 1))).toEqual({ status: 'open', closesAt: at('Sat', 2) });
    expect(openStateOf(hours, at('Sat', 2)).status).toBe('closed');
    expect(openStateOf(hours, at('Fri', 1))).toEqual({ status: 'closed', opensAt: at('Fri', 18) });
  });

  it('carries Sunday night into Monday', () => {
    expect(openStateOf([shift('Sun', 20, 3)], at('next Mon', 2)).status).toBe('open');
  });

  it('is closed in the break of a split day, until the second shift', () => {
    const hours = [shift('Tue', 15, 20), shift('Tue', 8, 13)];
    expect(openStateOf(hours, at('Tue', 14))).toEqual({ status: 'closed', opensAt: at('Tue', 15) });
  });

  it('does not close between shifts that touch', () => {
    const weekend = [shift('Sat', 9, 0), shift('Sun', 0, 22)];
    expect(openStateOf(weekend, at('Sat', 23))).toEqual({
      status: 'open',
      closesAt: at('Sun', 22),
    });
    const always = WEEKDAYS.map((day) => shiftOf(day, 0, 0));
    expect(openStateOf(always, at('Sun', 23.9))).toEqual({ status: 'open', closesAt: null });
  });

  it('does not guess unknown hours', () => {
    expect(openStateOf(null, MONDAY)).toEqual({ status: 'unknown' });
  });

  it('is open exactly in the minutes of the week that some shift covers', () => {
    const WEEK = 7 * 1440;
    const anyShift = fc
      .tuple(fc.nat(6), fc.nat(1439), fc.nat(1439))
      .map((parts) => shiftOf(...parts));
    fc.assert(
      fc.property(fc.array(anyShift, { minLength: 1 }), fc.nat(WEEK - 1), (hours, minute) => {
        const covered = hours.some(
          ({ day, opens, closes }) => (minute - day * 1440 - opens + WEEK) % WEEK < closes - opens,
        );
        expect(openingHoursSchema.safeParse(hours).success).toBe(true);
        expect(openStateOf(hours, MONDAY + minute * MINUTE).status).toBe(
          covered ? 'open' : 'closed',
        );
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('hours as a person enters them', () => {
  it('come back as the same rows', () => {
    const rows = [
      { days: [0, 1], opens: 540, closes: 0 },
      { days: [4], opens: 1080, closes: 120 },
    ];
    expect(rowsFromHours(hoursFromRows(rows))).toEqual(rows);
  });

  it('are unknown while no day is chosen', () => {
    expect(hoursFromRows([{ days: [], opens: 540, closes: 600 }])).toBeNull();
  });
});
