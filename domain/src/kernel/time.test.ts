import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromIstanbulClock, istanbulDay, startOfIstanbulDay, toIstanbulClock } from './time';

test('the day turns at 21:00 UTC', () => {
  const midnight = Date.parse('2027-01-07T21:00:00Z');
  expect(istanbulDay(midnight - 1)).toBe('2027-01-07');
  expect(istanbulDay(midnight)).toBe('2027-01-08');
  expect(startOfIstanbulDay(midnight + 5)).toBe(midnight);
  expect(toIstanbulClock(midnight).getHours()).toBe(0);
});

test('days agree with the time-zone database in every season', () => {
  const reference = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Istanbul' });
  const instants = fc.integer({ min: Date.UTC(2017, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(instants, (instant) => {
      expect(istanbulDay(instant)).toBe(reference.format(instant));
      expect(fromIstanbulClock(toIstanbulClock(instant))).toBe(instant);
    }),
    { seed: 1 },
  );
});
