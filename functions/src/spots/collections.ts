import type { Position, Recommendation, Venue, VenueSubmission } from '@bahane/domain';
import { collection } from '../runtime';

export type StoredVenue = Venue & { searchTerms: string[] };

export const venues = collection<StoredVenue>('venues');
export const venueSubmissions = collection<VenueSubmission>('venueSubmissions');
export const recommendations = collection<Recommendation>('recommendations');

/** One per geohash cell: a packed entry for each approved venue in it, by venue id. */
export const venueTiles = collection<{ entries: Record<string, string> }>('venueTiles');
/** One document: the centre of every tile that exists, and its menus, by geohash. */
export const venueTileIndex = collection<{
  centres: Record<string, Position>;
  menus?: Record<string, string>;
}>('venueTileIndex');
