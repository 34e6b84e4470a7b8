import {
  areSimilarVenueNames,
  DUPLICATE_VENUE_RADIUS_KM,
  MAX_DUPLICATES_SHOWN,
  type Venue,
} from '@bahane/domain';
import { omit } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { venues, type StoredVenue } from './collections';
import { readByIds } from './readByIds';
import { walkTiles, type Walk } from './walkTiles';

export const venueOf = (stored: StoredVenue): Venue => omit(stored, ['searchTerms']);

export async function readApprovedVenues(db: Firestore, ids: string[]): Promise<Venue[]> {
  const found = await readByIds(venues(db), ids);
  return found.filter(({ status }) => status === 'approved').map(venueOf);
}

export async function readApprovedVenue(db: Firestore, id: string): Promise<Venue | null> {
  return (await readApprovedVenues(db, [id]))[0] ?? null;
}

/** Approved venues, nearest first. */
export async function nearestVenues(db: Firestore, walk: Walk): Promise<Venue[]> {
  const entries = await walkTiles(db, walk);
  return readApprovedVenues(
    db,
    entries.map(({ id }) => id),
  );
}

export const likelyDuplicatesOf = (
  db: Firestore,
  { name, position }: Pick<Venue, 'name' | 'position'>,
) =>
  nearestVenues(db, {
    position,
    radiusKm: DUPLICATE_VENUE_RADIUS_KM,
    limit: MAX_DUPLICATES_SHOWN,
    accepts: (entry) => areSimilarVenueNames(entry.name, name),
  });
