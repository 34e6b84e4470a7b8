import {
  DAY,
  MINUTE,
  MINUTES_PER_DAY,
  openStateOf,
  startOfIstanbulDay,
  weekdayOf,
  type OpeningHours,
  type Shift,
} from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { useNow, useTimeText } from '../runtime';

export function useHoursText() {
  const { t } = useTranslation('spots');
  const { format } = useTimeText();
  const now = useNow();

  const weekday = (day: number, length: 'weekdays' | 'shortWeekdays' = 'weekdays') =>
    t(`hours.${length}`, { returnObjects: true })[day] ?? '';
  const clock = (minutes: number) => format(startOfIstanbulDay(now) + minutes * MINUTE, 'time');
  const shift = ({ opens, closes }: Shift) =>
    opens === 0 && closes === MINUTES_PER_DAY
      ? t('hours.allDay')
      : `${clock(opens)}–${clock(closes)}`;

  /** Whether it is open, and when that changes. */
  function state(hours: OpeningHours | null) {
    const open = openStateOf(hours, now);
    if (open.status === 'unknown') return { ...open, change: null };
    if (open.status === 'open') {
      const { closesAt } = open;
      return {
        ...open,
        change: closesAt ? t('hours.until', { time: when(closesAt) }) : t('hours.allDay'),
      };
    }
    return { ...open, change: t('hours.opens', { time: when(open.opensAt) }) };
  }

  function when(at: number) {
    const time = format(at, 'time');
    return at - now < DAY ? time : `${weekday(weekdayOf(at), 'shortWeekdays')} ${time}`;
  }

  return { weekday, clock, shift, state };
}
