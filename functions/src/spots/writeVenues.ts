import { venueSearchTerms, type Venue } from '@bahane/domain';
import { groupBy, isEqual, omit } from 'es-toolkit';
import type { Change } from '../runtime';
import { venues, venueTiles } from './collections';
import { pack, tileAt, tileIndexOf } from './tiles';

const listedByTile = (all: (Venue | undefined)[]) =>
  groupBy(
    all.flatMap((venue) => (venue?.status === 'approved' ? [venue] : [])),
    ({ position }) => tileAt(position).geohash,
  );

async function writeTile(
  change: Change,
  geohash: string,
  leaving: Venue[] = [],
  arriving: Venue[] = [],
) {
  const tile = venueTiles(change.db).doc(geohash);
  const before = (await change.read(tile))?.entries ?? {};
  const entries = {
    ...omit(
      before,
      leaving.map(({ id }) => id),
    ),
    ...Object.fromEntries(arriving.map((venue) => [venue.id, pack(venue)])),
  };
  if (!isEqual(before, entries)) change.set(tile, { entries });
}

async function indexTiles(change: Change, listed: Venue[]) {
  const before = (await change.read(tileIndexOf(change.db)))?.centres ?? {};
  const tiles = listed.map(({ position }) => tileAt(position));
  const centres = {
    ...before,
    ...Object.fromEntries(tiles.map((tile) => [tile.geohash, tile.centre])),
  };
  if (!isEqual(before, centres)) change.set(tileIndexOf(change.db), { centres });
}

/** The one way to save venues: their tiles change in the same commit. Call it once per change. */
export async function writeVenues(change: Change, saved: Venue[]): Promise<void> {
  const refOf = ({ id }: Venue) => venues(change.db).doc(id);
  const leaving = listedByTile(await Promise.all(saved.map((venue) => change.read(refOf(venue)))));
  const arriving = listedByTile(saved);

  for (const venue of saved) {
    change.set(refOf(venue), { ...venue, searchTerms: venueSearchTerms(venue.name) });
  }
  await Promise.all([
    indexTiles(change, Object.values(arriving).flat()),
    ...Object.keys({ ...leaving, ...arriving }).map((geohash) =>
      writeTile(change, geohash, leaving[geohash], arriving[geohash]),
    ),
  ]);
}
