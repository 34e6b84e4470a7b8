import {
  canSeeEvent,
  EVENTS_PER_PAGE,
  eventSummaryFor,
  eventWindowOf,
  LONGEST_EVENT,
  type CoffeeEvent,
  type EventCursor,
  type EventFilter,
  type EventPage,
  type EventViewer,
  type Position,
} from '@bahane/domain';
import { clamp } from 'es-toolkit';
import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import { areaAround, axesOf } from './area';
import { events, type StoredEvent } from './collections';

type EventQuery = Query<StoredEvent, StoredEvent>;

/** Soonest first. No event outlasts LONGEST_EVENT, so the scan need not begin any earlier. */
export const endingAfter = (query: EventQuery, time: number): EventQuery =>
  query
    .where('startsAt', '>', time - LONGEST_EVENT)
    .where('endsAt', '>', time)
    .orderBy('startsAt')
    .orderBy('endsAt');

export const eventsOfMember = (db: Firestore, memberId: string): EventQuery =>
  events(db).where('memberIds', 'array-contains', memberId);

interface Search extends EventFilter {
  position: Position;
  after?: EventCursor | null;
}

/**
 * Events in the octagon around a circle, soonest first. The index scan skips the rest of the cells
 * at a thousandth of a read each. Firestore allows 100 filters and orders, counted once per
 * listing, so there is room for six listings.
 */
export function eventsAround(
  db: Firestore,
  { position, radiusKm, when, mood, type, after }: Search,
  listingsOf: (cells: string[]) => string[],
  now: number,
): EventQuery {
  const { cells, bounds } = areaAround(position, radiusKm);
  const { endsAfter, startsBy } = eventWindowOf(when, now);
  let query = endingAfter(events(db), endsAfter)
    .where('startsAt', '<=', startsBy)
    .where('listedUnder', 'array-contains-any', listingsOf(cells));
  if (mood) query = query.where('mood', '==', mood);
  if (type) query = query.where('type', '==', type);
  for (const [axis, { from, to }] of Object.entries(bounds)) {
    const field = `axes.${axis}`;
    query = query.where(field, '>=', from).where(field, '<=', to).orderBy(field);
  }
  query = query.orderBy(FieldPath.documentId());
  if (!after) return query;
  return query.startAfter(
    after.startsAt,
    after.endsAt,
    ...Object.values(axesOf(after.position)),
    after.id,
  );
}

interface Wanted {
  viewer: EventViewer;
  now: number;
  count: number;
  accepts?: (event: CoffeeEvent) => boolean;
  /** Gives up after about this many reads, with what it has. */
  maxReads?: number;
}

/** Some more than asked for are read at once, since a few will be hidden or outside the circle. */
const SPARE_READS = { min: 5, max: 25 };

/** The query's first events that the viewer can see. Every list is read through here. */
export async function readVisible(
  query: EventQuery,
  { viewer, now, count, accepts, maxReads = Infinity }: Wanted,
): Promise<CoffeeEvent[]> {
  const found: CoffeeEvent[] = [];
  for (let rest = query, reads = 0; found.length < count && reads < maxReads;) {
    // Only what is still missing, and as many more as have been passed over so far.
    const limit =
      count - found.length + clamp(reads - found.length, SPARE_READS.min, SPARE_READS.max);
    reads += limit;
    const { docs } = await rest.limit(limit).get();
    const visible = docs
      .map((doc) => doc.data())
      .filter((event) => canSeeEvent(event, viewer, now));
    found.push(...(accepts ? visible.filter(accepts) : visible));
    if (docs.length < limit) break;
    rest = query.startAfter(docs.at(-1));
  }
  return found.slice(0, count);
}

export async function readPage(
  query: EventQuery,
  wanted: Omit<Wanted, 'count'>,
): Promise<EventPage> {
  const found = await readVisible(query, { ...wanted, count: EVENTS_PER_PAGE + 1 });
  const page = found.slice(0, EVENTS_PER_PAGE);
  const last = found.length > page.length ? page.at(-1) : undefined;
  return {
    events: page.map((event) => eventSummaryFor(wanted.viewer.id, event, wanted.now)),
    next: last
      ? { id: last.id, startsAt: last.startsAt, endsAt: last.endsAt, position: last.place.position }
      : null,
  };
}
