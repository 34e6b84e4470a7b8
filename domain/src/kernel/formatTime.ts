import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import type { Language } from './text';
import { toIstanbulClock } from './time';

const LOCALES = { tr, en: enGB };

const PATTERNS = {
  time: { tr: 'HH.mm', en: 'HH:mm' },
  weekday: { tr: 'EEEE', en: 'EEEE' },
  day: { tr: 'd MMMM EEEE', en: 'EEEE d MMMM' },
  shortDay: { tr: 'd MMM', en: 'd MMM' },
  date: { tr: 'd MMMM yyyy', en: 'd MMMM yyyy' },
};

export type TimeStyle = keyof typeof PATTERNS;

/** An instant as İstanbul's clocks and calendars show it, whatever the device's zone. */
export function formatTime(epochMs: number, style: TimeStyle, language: Language): string {
  return format(toIstanbulClock(epochMs), PATTERNS[style][language], { locale: LOCALES[language] });
}
