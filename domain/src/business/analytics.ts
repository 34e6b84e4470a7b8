import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';
import { DAY, MINUTE, startOfIstanbulDay } from '../kernel';
import type { HoldingKind } from './holding';
import type { CustomerInsights } from './insights';

export const CHART_DAYS = 30;
/** The chart's days, and as many before them to compare with. */
const COUNTED_DAYS = 2 * CHART_DAYS;
export const VISIT_LIFETIME = COUNTED_DAYS * DAY;
/** A call that began just before midnight is given this long to land. */
const SETTLING_TIME = MINUTE;

export type Metric = 'views' | 'joins' | 'recommends';

/** Members cannot recommend a brand. */
export const METRICS_OF: Record<HoldingKind, Metric[]> = {
  venue: ['views', 'joins', 'recommends'],
  brand: ['views', 'joins'],
};

export interface Trend {
  metric: Metric;
  /** One count for each day of the chart. The last is today's. */
  daily: number[];
  total: number;
  totalBefore: number;
}

export interface Analytics {
  /** When the chart's first day starts. */
  since: number;
  trends: Trend[];
  /** Null while too few members have come. */
  insights: CustomerInsights | null;
}

export const chartStart = (now: number): number => startOfIstanbulDay(now) - (CHART_DAYS - 1) * DAY;

/** The start of each counted day, oldest first and ending with today. */
export const countedDays = (now: number): number[] =>
  range(1 - COUNTED_DAYS, 1).map((offset) => startOfIstanbulDay(now) + offset * DAY);

/** Nothing more can be added to such a day, so its counts can be kept. */
export const isDayClosed = (dayStart: number, now: number): boolean =>
  now >= dayStart + DAY + SETTLING_TIME;

/** From one count for each of `countedDays`. */
export function trendOf(metric: Metric, counts: number[]): Trend {
  const daily = counts.slice(-CHART_DAYS);
  return { metric, daily, total: sum(daily), totalBefore: sum(counts.slice(0, -CHART_DAYS)) };
}

/** In whole per cent. Null when there was nothing before to compare with. */
export function changeOfTrend({ total, totalBefore }: Trend): number | null {
  return totalBefore === 0 ? null : Math.round((100 * (total - totalBefore)) / totalBefore);
}
