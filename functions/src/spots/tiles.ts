import {
  BREW_METHODS,
  distanceKm,
  type BrewMethod,
  type Position,
  type Venue,
  type VenuePin,
} from '@bahane/domain';
import { clamp, sumBy, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { geohashForLocation } from 'geofire-common';
import { venueTileIndex } from './collections';

/** A geohash of five letters is this many degrees each way: 4.9 km by about 3.7 km. */
const GEOHASH_LENGTH = 5;
const TILE_DEGREES = 180 / 2 ** 12;

/** All that the map and the filters need of a venue, so that one read answers for a whole tile. */
export type TileEntry = VenuePin & Pick<Venue, 'methods' | 'hours' | 'roasterIds'>;

type Packed = [
  name: string,
  lat: number,
  lng: number,
  featuredUntil: number | null,
  methods: BrewMethod[],
  roasterIds: string[],
  shifts: [day: number, opens: number, closes: number][] | null,
];

/** With no field names, an entry is about 250 bytes, so some 4,000 fit in a document. */
export function pack({ name, position, featuredUntil, methods, roasterIds, hours }: TileEntry) {
  const shifts = hours?.map(({ day, opens, closes }): [number, number, number] => [
    day,
    opens,
    closes,
  ]);
  const packed: Packed = [
    name,
    position.lat,
    position.lng,
    featuredUntil,
    methods,
    roasterIds,
    shifts ?? null,
  ];
  return JSON.stringify(packed);
}

export function unpack([id, text]: [string, string]): TileEntry {
  const [name, lat, lng, featuredUntil, methods, roasterIds, shifts] = JSON.parse(text) as Packed;
  const hours = shifts && shifts.map(([day, opens, closes]) => ({ day, opens, closes }));
  return { id, name, position: { lat, lng }, featuredUntil, methods, roasterIds, hours };
}

const menuOf = (methods: BrewMethod[]) => sumBy(methods, (one) => 1 << BREW_METHODS.indexOf(one));

/** Each set of methods that some venue of a tile serves, as bits. */
export const menusIn = (entries: TileEntry[]): string =>
  uniq(entries.map(({ methods }) => menuOf(methods)))
    .sort()
    .join();

export function hasMenuWith(menus: string, methods: BrewMethod[]): boolean {
  const wanted = menuOf(methods);
  return menus.split(',').some((menu) => (Number(menu) & wanted) === wanted);
}

export const tileIndexOf = (db: Firestore) => venueTileIndex(db).doc('turkey');

const middleOf = (degrees: number) => (Math.floor(degrees / TILE_DEGREES) + 0.5) * TILE_DEGREES;

export function tileAt({ lat, lng }: Position) {
  const centre = { lat: middleOf(lat), lng: middleOf(lng) };
  return { geohash: geohashForLocation([centre.lat, centre.lng], GEOHASH_LENGTH), centre };
}

/** No venue of the tile can be nearer than this. */
export function kmToTile(position: Position, centre: Position): number {
  const nearest = (axis: keyof Position) =>
    clamp(position[axis], centre[axis] - TILE_DEGREES / 2, centre[axis] + TILE_DEGREES / 2);
  return distanceKm(position, { lat: nearest('lat'), lng: nearest('lng') });
}
