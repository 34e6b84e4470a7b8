import { distanceKm, type BrewMethod, type Position } from '@bahane/domain';
import { sortBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { venueTiles } from './collections';
import { readByIds } from './readByIds';
import { hasMenuWith, kmToTile, tileIndexOf, unpack, type TileEntry } from './tiles';

const FIRST_TILES = 4;

export interface Walk {
  position: Position;
  radiusKm: number;
  limit: number;
  accepts?: (entry: TileEntry) => boolean;
  /** Tiles in which no venue serves all of these are not read. */
  methods?: BrewMethod[];
}

export function nearestFirst<Item extends Pick<TileEntry, 'id' | 'position'>>(
  items: Item[],
  from: Position,
) {
  const measured = items.map((item) => ({
    item,
    id: item.id,
    km: distanceKm(from, item.position),
  }));
  return sortBy(measured, ['km', 'id']).map(({ item }) => item);
}

/**
 * Exactly the nearest accepted entries. Reads tiles outwards, twice as many each round, until no
 * unread tile could hold a venue nearer than the last one found.
 */
export async function walkTiles(
  db: Firestore,
  { position, radiusKm, limit, accepts = () => true, methods = [] }: Walk,
): Promise<TileEntry[]> {
  const { centres = {}, menus = {} } = (await tileIndexOf(db).get()).data() ?? {};
  const promising = Object.entries(centres).filter(
    ([geohash]) => menus[geohash] === undefined || hasMenuWith(menus[geohash], methods),
  );
  const unread = sortBy(
    promising.map(([geohash, centre]) => ({ geohash, km: kmToTile(position, centre) })),
    ['km'],
  );

  let found: TileEntry[] = [];
  for (let count = FIRST_TILES; ; count *= 2) {
    const last = found[limit - 1];
    const horizonKm = last ? distanceKm(position, last.position) : radiusKm;
    const due = unread.splice(0, count).filter(({ km }) => km <= horizonKm);
    if (due.length === 0) return found;

    const tiles = await readByIds(
      venueTiles(db),
      due.map(({ geohash }) => geohash),
    );
    const entries = tiles
      .flatMap((tile) => Object.entries(tile.entries).map(unpack))
      .filter((entry) => distanceKm(position, entry.position) <= horizonKm && accepts(entry));
    found = nearestFirst([...found, ...entries], position).slice(0, limit);
  }
}
