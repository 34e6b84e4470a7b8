import {
  passesVenueFilter,
  spotsOperations,
  VENUE_REACH_KM,
  venueNameSearch,
  VENUES_PER_PAGE,
} from '@bahane/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { operation, readAll } from '../runtime';
import { venues } from './collections';
import { readApprovedVenues, venueOf } from './readVenues';
import type { TileEntry } from './tiles';
import { nearestFirst, walkTiles } from './walkTiles';

const RARE = 40;

/** Every venue in the country with this word or roaster, or null if there are too many to read. */
async function readIfRare(
  db: Firestore,
  field: 'searchTerms' | 'roasterIds',
  value?: string | null,
) {
  if (!value) return null;
  const found = await readAll(
    venues(db)
      .where('status', '==', 'approved')
      .where(field, 'array-contains', value)
      .limit(RARE + 1),
  );
  return found.length > RARE ? null : found.map(venueOf);
}

export const listVenues = operation(
  spotsOperations.listVenues,
  async ({ db, clock }, _caller, { position, text, roasterId, offset, ...filter }) => {
    const search = venueNameSearch(text);
    const accepts = (venue: TileEntry) =>
      search.matches(venue.name) &&
      (!roasterId || venue.roasterIds.includes(roasterId)) &&
      passesVenueFilter(venue, filter, clock.now());
    const end = offset + VENUES_PER_PAGE;
    const nextAfter = (found: unknown[]) => (found.length > end ? end : null);

    // A walk would cross the whole city for something rare, and soon finds enough of anything else.
    const rare =
      (await readIfRare(db, 'searchTerms', search.term)) ??
      (await readIfRare(db, 'roasterIds', roasterId));
    if (rare) {
      const found = nearestFirst(rare.filter(accepts), position);
      return { venues: found.slice(offset, end), nextOffset: nextAfter(found) };
    }

    const found = await walkTiles(db, {
      position,
      radiusKm: VENUE_REACH_KM,
      limit: end + 1,
      accepts,
      methods: filter.methods,
    });
    const ids = found.slice(offset, end).map(({ id }) => id);
    return { venues: await readApprovedVenues(db, ids), nextOffset: nextAfter(found) };
  },
);
