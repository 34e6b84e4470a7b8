import type { Position } from '@bahane/domain';
import { mapValues, uniq } from 'es-toolkit';

/**
 * Cells that are wider than a circle of 6 km and of 50 km, anywhere in Turkey. A query scans once
 * per cell, and at 2° no edge cuts through İstanbul.
 */
const CELL_DEGREES = [0.16, 2];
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

const cellAt = ({ lat, lng }: Position, size: number) =>
  `${size}:${Math.floor(lat / size)}:${Math.floor(lng / size)}`;

export const cellsOf = (position: Position): string[] =>
  CELL_DEGREES.map((size) => cellAt(position, size));

/** What a query needs to find a circle: at most four cells that cover it, and its bounds. */
export function areaAround(centre: Position, radiusKm: number) {
  const reachLat = radiusKm / KM_PER_DEGREE;
  const reachLng = reachLat / Math.cos((centre.lat * Math.PI) / 180);
  // The widest cell falls short only far north or south of Turkey, where there are no events.
  const size = CELL_DEGREES.find((degrees) => degrees >= 2 * reachLng) ?? Math.max(...CELL_DEGREES);
  const corners = [-reachLat, reachLat].flatMap((north) =>
    [-reachLng, reachLng].map((east) => ({ lat: centre.lat + north, lng: centre.lng + east })),
  );
  return {
    cells: uniq(corners.map((corner) => cellAt(corner, size))),
    bounds: mapValues(AXES, (axis) => {
      const reach = Math.hypot(axis.lat * reachLat, axis.lng * reachLng);
      return { from: along(axis, centre) - reach, to: along(axis, centre) + reach };
    }),
  };
}
