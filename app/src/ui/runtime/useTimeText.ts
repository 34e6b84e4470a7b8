import { DAY, formatTime, startOfIstanbulDay, type TimeStyle } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './useLanguage';
import { useNow } from './useNow';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function useTimeText() {
  const { t } = useTranslation('runtime');
  const language = useLanguage();
  const today = startOfIstanbulDay(useNow());

  const format = (at: number, style: TimeStyle) => formatTime(at, style, language);
  /** "Today", "Tomorrow" or "Yesterday", and otherwise the date. */
  const day = (at: number, style: TimeStyle = 'day') => {
    const nearDay = NEAR_DAYS[(startOfIstanbulDay(at) - today) / DAY + 1];
    return nearDay ? t(nearDay) : format(at, style);
  };
  /** The shortest that still tells: the time for today, the day for any other. */
  const brief = (at: number) =>
    startOfIstanbulDay(at) === today ? format(at, 'time') : day(at, 'shortDay');
  return { format, day, brief };
}
