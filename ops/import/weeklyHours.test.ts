import { describe, expect, it } from 'vitest';
import { weeklyHoursOf } from './weeklyHours';

const DAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const read = (text) =>
  weeklyHoursOf(text)?.map(({ day, opens, closes }) => `${DAYS[day]} ${opens / 60}-${closes / 60}`);
const on = (days, hours) => days.map((day) => `${day} ${hours}`);

describe('weeklyHoursOf', () => {
  it.each([
    ['24/7', on(DAYS, '0-24')],
    ['08:30 – 00:00', on(DAYS, '8.5-24')],
    ['08.00-05.00', on(DAYS, '8-29')],
    ['Mo-Su,PH 08:00-03:30+', on(DAYS, '8-27.5')],
    ['Mo 08:00-12:00,15:00-20:00', ['Mo 8-12', 'Mo 15-20']],
    ['Fr 18:00-02:00; Sa 10:00-20:00', ['Fr 18-26', 'Sa 10-20']],
    ['Mo-Su 10:00-02:00; Mo off; PH off', on(DAYS.slice(1), '10-26')],
    ['Sa-Su 09:00-18:00; Su 11:00-16:00;', ['Sa 9-18', 'Su 11-16']],
  ])('reads "%s"', (text, shifts) => {
    expect(read(text)).toEqual(shifts);
  });

  it.each([
    'her gün',
    'off',
    'Su-Th 08:00-23:00; Fr,Sa 08:00+',
    'Apr-Sep 09:00-20:00',
    'sunrise-sunset',
    '09:00-18:00; 12:00-13:00 off',
  ])('leaves "%s" unknown rather than guess', (text) => {
    expect(weeklyHoursOf(text)).toBeNull();
  });
});
