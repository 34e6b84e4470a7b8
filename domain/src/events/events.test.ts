import { expect, test } from 'vitest';
import { HOUR } from '../kernel';
import { isEventDay } from './event';
import { repeatedEventTime } from './fields';
import { eventWindowOf } from './filter';

const inIstanbul = (time: string) => Date.parse(`${time}+03:00`);

test.each([
  ['2027-01-10T23:59', '2027-01-11T00:00'],
  ['2027-01-11T00:00', '2027-01-18T00:00'],
])('at %s, this week runs through Sunday, until %s', (now, nextWeek) => {
  expect(eventWindowOf('week', inIstanbul(now)).startsBy).toBe(inIstanbul(nextWeek) - 1);
});

test.each([
  ['2027-01-09T15:00', '2027-01-09T00:00'],
  ['2027-01-09T00:15', '2027-01-08T22:15'],
])('for a start at %s, arrivals can be marked from %s until the end', (start, opening) => {
  const event = {
    status: 'scheduled',
    startsAt: inIstanbul(start),
    endsAt: inIstanbul(start) + HOUR,
  } as const;
  const moments = [inIstanbul(opening) - 1, inIstanbul(opening), event.endsAt - 1, event.endsAt];
  expect(moments.map((now) => isEventDay(event, now))).toEqual([false, true, true, false]);
});

test.each([
  ['2027-01-07T12:00', '2027-01-16T15:00'],
  ['2027-01-16T14:00', '2027-01-16T15:00'],
  ['2027-01-24T09:00', '2027-01-30T15:00'],
])('at %s, a copy of the event of 9 January starts at %s', (now, start) => {
  const lasting = (time: string) => ({
    startsAt: inIstanbul(time),
    endsAt: inIstanbul(time) + HOUR,
  });
  expect(repeatedEventTime(lasting('2027-01-09T15:00'), inIstanbul(now))).toEqual(lasting(start));
});
