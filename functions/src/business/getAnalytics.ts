import {
  businessOperations,
  chartStart,
  countedDays,
  isDayClosed,
  istanbulDay,
  METRICS_OF,
  trendOf,
} from '@bahane/domain';
import { isEqual } from 'es-toolkit';
import { operation } from '../runtime';
import { tallyOf, type Tally } from './collections';
import { countCustomers, countDay } from './counting';
import { readListedPage, requireBusiness, requireOwned } from './ownership';

/** A closed day is counted once, when an owner first asks for it, so no job has to run. */
export const getAnalytics = operation(
  businessOperations.getAnalytics,
  async (backend, caller, holding) => {
    const { db, clock } = backend;
    await requireBusiness(backend, caller);
    requireOwned(await readListedPage(db, holding), caller);

    const now = clock.now();
    const today = istanbulDay(now);
    const before = (await tallyOf(db, holding).get()).data();
    const days = await Promise.all(
      countedDays(now).map(async (start) => {
        const day = istanbulDay(start);
        const counts = before?.closedDays[day] ?? (await countDay(db, holding, caller.id, start));
        return { day, counts, isClosed: isDayClosed(start, now) };
      }),
    );
    // Fixed for the day, or an owner could watch the groups move as one customer opens the page.
    const insights =
      before?.insights?.day === today
        ? before.insights.found
        : await countCustomers(db, holding, now);

    const closed = days.filter(({ isClosed }) => isClosed);
    const after: Tally = {
      closedDays: Object.fromEntries(closed.map(({ day, counts }) => [day, counts])),
      insights: insights && { day: today, found: insights },
    };
    if (!isEqual(before, after)) await tallyOf(db, holding).set(after);

    const trends = METRICS_OF[holding.kind].map((metric) => {
      const daily = days.map(({ counts }) => counts[metric] ?? 0);
      return trendOf(metric, daily);
    });
    return { since: chartStart(now), trends, insights };
  },
);
