import {
  chartStart,
  DAY,
  insightsOf,
  istanbulDay,
  METRICS_OF,
  SMALLEST_CUSTOMER_GROUP,
  TRAITS,
  type CustomerInsights,
  type Holding,
  type Metric,
} from '@bahane/domain';
import { zipObject } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { attendances } from '../events';
import { recommendations } from '../spots';
import { visitorsOf } from './collections';
import { countOf } from './countOf';

async function countEach<Key extends string>(keys: Key[], queryOf: (key: Key) => Query) {
  return zipObject(keys, await Promise.all(keys.map((key) => countOf(queryOf(key)))));
}

/** A venue's joins are to any event held there; a brand's are to the events that its owner hosts. */
export function countDay(
  db: Firestore,
  holding: Holding,
  ownerId: string,
  dayStart: number,
): Promise<Partial<Record<Metric, number>>> {
  const thatDay = (query: Query, time: string) =>
    query.where(time, '>=', dayStart).where(time, '<', dayStart + DAY);
  const seats =
    holding.kind === 'venue'
      ? attendances(db).where('venueId', '==', holding.id)
      : attendances(db).where('hostId', '==', ownerId);
  const sources: Record<Metric, Query> = {
    views: visitorsOf(db, holding).where('days', 'array-contains', istanbulDay(dayStart)),
    joins: thatDay(seats.where('isHost', '==', false), 'joinedAt'),
    recommends: thatDay(recommendations(db).where('venueId', '==', holding.id), 'createdAt'),
  };
  return countEach(METRICS_OF[holding.kind], (metric) => sources[metric]);
}

export async function countCustomers(
  db: Firestore,
  holding: Holding,
  now: number,
): Promise<CustomerInsights | null> {
  const recent = visitorsOf(db, holding).where('lastSeenAt', '>=', chartStart(now));
  const visitors = await countOf(recent);
  if (visitors < SMALLEST_CUSTOMER_GROUP) return null;
  const sizes = await countEach(TRAITS, (trait) => recent.where('traits', 'array-contains', trait));
  return insightsOf(visitors, sizes);
}
