import { venueSearchTerms, type Venue } from '@bahane/domain';
import { groupBy, isEqual, omit } from 'es-toolkit';
import type { Change } from '../runtime';
import { venues, venueTiles } from './collections';
import { menusIn, pack, tileAt, tileIndexOf, unpack, type TileEntry } from './tiles';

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
  const entries: Record<string, string> = {
    ...omit(
      before,
      leaving.map(({ id }) => id),
    ),
    ...Object.fromEntries(arriving.map((venue) => [venue.id, pack(venue)])),
  };
  if (!isEqual(before, entries)) change.set(tile, { entries });
  return Object.entries(entries).map(unpack);
}

async function indexTiles(change: Change, tiles: TileEntry[][]) {
  const before = await change.read(tileIndexOf(change.db));
  const after = { centres: { ...before?.centres }, menus: { ...before?.menus } };
  for (const entries of tiles) {
    if (!entries[0]) continue;
    const { geohash, centre } = tileAt(entries[0].position);
    after.centres[geohash] = centre;
    after.menus[geohash] = menusIn(entries);
  }
  if (!isEqual(before, after)) change.set(tileIndexOf(change.db), after);
}

/** The one way to save venues: their tiles change in the same commit. Call it once per change. */
export async function writeVenues(change: Change, saved: Venue[]): Promise<void> {
  const refOf = ({ id }: Venue) => venues(change.db).doc(id);
  const leaving = listedByTile(await Promise.all(saved.map((venue) => change.read(refOf(venue)))));
  const arriving = listedByTile(saved);

  for (const venue of saved) {
    change.set(refOf(venue), { ...venue, searchTerms: venueSearchTerms(venue.name) });
  }
  const tiles = Object.keys({ ...leaving, ...arriving }).map((geohash) =>
    writeTile(change, geohash, leaving[geohash], arriving[geohash]),
  );
  if (tiles.length > 0) await indexTiles(change, await Promise.all(tiles));
}
