import {
  AD_HORIZON,
  AD_REFRESH_INTERVAL,
  EVENT_TYPES,
  isWorthAdvertising,
  MAX_AD_CANDIDATES,
} from '@bahane/domain';
import { without } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { events } from '../events';
import { collection, readAll, type Backend } from '../runtime';
import { venues } from '../spots';

/** What a city could advertise. It holds only ids: an ad is checked again whenever it is served. */
interface Candidates {
  venueIds: string[];
  eventIds: string[];
  foundAt: number;
}

const adCandidates = collection<Candidates>('adCandidates');

async function findCandidates(db: Firestore, cityId: string, now: number): Promise<Candidates> {
  const featured = venues(db)
    .where('cityId', '==', cityId)
    .where('status', '==', 'approved')
    .where('featuredUntil', '>', now);
  const upcoming = events(db)
    .where('cityId', '==', cityId)
    .where('status', '==', 'scheduled')
    .where('visibility', '==', 'public')
    .where('type', 'in', without(EVENT_TYPES, 'meetup'))
    .where('startsAt', '>', now)
    .where('startsAt', '<', now + AD_HORIZON);
  const [foundVenues, foundEvents] = await Promise.all([
    readAll(featured.limit(MAX_AD_CANDIDATES.venues)),
    readAll(upcoming.limit(MAX_AD_CANDIDATES.events)),
  ]);
  return {
    venueIds: foundVenues.map(({ id }) => id),
    eventIds: foundEvents.filter((event) => isWorthAdvertising(event, now)).map(({ id }) => id),
    foundAt: now,
  };
}

/** One member's call searches for the whole city; the others pay one read. */
export async function readCandidates({ db, clock }: Backend, cityId: string): Promise<Candidates> {
  const ref = adCandidates(db).doc(cityId);
  const kept = (await ref.get()).data();
  if (kept && clock.now() - kept.foundAt < AD_REFRESH_INTERVAL) return kept;
  const found = await findCandidates(db, cityId, clock.now());
  await ref.set(found);
  return found;
}
