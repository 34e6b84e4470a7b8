import {
  MINUTE,
  seatsLeft,
  startOfIstanbulDay,
  type EventFilter,
  type EventSummary,
  type LiveSeats,
} from '@bahane/domain';
import { uniq } from 'es-toolkit/array/uniq';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../runtime';

type Times = Pick<EventSummary, 'startsAt' | 'endsAt'>;

export function useEventText() {
  const { t } = useTranslation('events');
  const time = useTimeText();
  const clock = (at: number) => time.format(at, 'time');

  const spanWith =
    (day: (at: number) => string) =>
    ({ startsAt, endsAt }: Times) => {
      const start = `${day(startsAt)}, ${clock(startsAt)}`;
      const isOneDay = startOfIstanbulDay(startsAt) === startOfIstanbulDay(endsAt);
      return isOneDay ? `${start}–${clock(endsAt)}` : `${start} – ${day(endsAt)}, ${clock(endsAt)}`;
    };

  return {
    clock,
    moment: (at: number) => `${time.day(at, 'shortDay')}, ${clock(at)}`,
    /** "Today, 14:00–16:00". */
    span: spanWith((at) => time.day(at)),
    /** With no "today" in it, for text that is read later. */
    datedSpan: spanWith((at) => time.format(at, 'day')),
    until: (endsAt: number) => t('list.until', { time: time.brief(endsAt) }),
    countdown: ({ startsAt, endsAt }: Times, now: number) =>
      startsAt > now
        ? t('countdown.before', { minutes: Math.ceil((startsAt - now) / MINUTE) })
        : t('countdown.during', { minutes: Math.ceil((endsAt - now) / MINUTE) }),
    seats: (seats: LiveSeats) =>
      seatsLeft(seats) > 0 ? t('seats.left', { count: seatsLeft(seats) }) : t('seats.full'),
    period: (when: NonNullable<EventFilter['when']>) =>
      typeof when === 'string'
        ? t(`period.${when}`)
        : uniq([when.firstDay, when.lastDay].map((at) => time.format(at, 'shortDay'))).join(' – '),
  };
}
