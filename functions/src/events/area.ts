import type { Position } from '@bahane/domain';
import { mapValues } from 'es-toolkit';

/** Cells that are wider than a circle of 3, 13 and 50 km, anywhere in Turkey. */
const CELL_DEGREES = [0.08, 0.32, 1.28];
/** A little short of the true 111.2, so that bounds err on the wide side. */
const KM_PER_DEGREE = 110.5;
/** How much shorter a degree of longitude is in the middle of Turkey. */
const NARROWING = 0.78;

/** A circle's bounds along these four axes make an octagon that is about 6% larger than it. */
const AXES = {
  north: { lat: 1, lng: 0 },
  east: { lat: 0, lng: 1 },
  northEast: { lat: 1, lng: NARROWING },
  northWest: { lat: 1, lng: -NARROWING },
};

export type Axes = Record<keyof typeof AXES, number>;

const along = (axis: Position, { lat, lng }: Position) => axis.lat * lat + axis.lng * lng;

export const axesOf = (position: Position): Axes =>
  mapValues(AXES, (axis) => along(axis, position));

/** A square is two cells each way and is named by its south-west cell, so squares overlap. */
const squareAt = ({ lat, lng }: Position, size: number, south = 0, west = 0) =>
  `${size}:${Math.floor(lat / size) - south}:${Math.floor(lng / size) - west}`;

/** The four squares of each size that hold a position. */
export const squaresOf = (position: Position): string[] =>
  CELL_DEGREES.flatMap((size) =>
    [0, 1].flatMap((south) => [0, 1].map((west) => squareAt(position, size, south, west))),
  );

/** What a query needs to find a circle: one square that holds all of it, and its bounds. */
export function areaAround(centre: Position, radiusKm: number) {
  const reachLat = radiusKm / KM_PER_DEGREE;
  const reachLng = reachLat / Math.cos((centre.lat * Math.PI) / 180);
  // The widest cell falls short only far north or south of Turkey, where there are no events.
  const size = CELL_DEGREES.find((degrees) => degrees >= 2 * reachLng) ?? Math.max(...CELL_DEGREES);
  return {
    square: squareAt({ lat: centre.lat - reachLat, lng: centre.lng - reachLng }, size),
    bounds: mapValues(AXES, (axis) => {
      const reach = Math.hypot(axis.lat * reachLat, axis.lng * reachLng);
      return { from: along(axis, centre) - reach, to: along(axis, centre) + reach };
    }),
  };
}
