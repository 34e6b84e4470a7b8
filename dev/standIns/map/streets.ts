import type { MapRegion } from '@bahane/app/src/core/places';
import { range } from 'es-toolkit';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

/** The side of a block in degrees of latitude: about 130 m. */
const BLOCK = 0.0012;
const BLOCK_WIDTH = BLOCK * 1.3;
const BLOCKS_PER_AVENUE = 6;
export const AVENUES_FROM_ZOOM = 10.5;
export const STREETS_FROM_ZOOM = 12.5;

/** The same number from 0 to 1 for the same corner, every time. */
const chance = (x: number, y: number) =>
  Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1;

/** A corner of the grid, bent so that the streets wander. */
const corner = (x: number, y: number) => [
  (x + 3.2 * Math.sin(y / 13 + x / 29) + 0.5 * Math.sin(y / 3.1 + x / 4.3)) * BLOCK_WIDTH,
  (y + 3.2 * Math.sin(x / 12 - y / 31) + 0.5 * Math.sin(x / 3.7 - y / 4.9)) * BLOCK,
];

const feature = (kind: string, geometry: Geometry): Feature => ({
  type: 'Feature',
  properties: { kind },
  geometry,
});

/** Grid lines from a little before `from` to a little after `to`. */
function gridLines(from: number, to: number, step: number) {
  const margin = (to - from) / 4 + BLOCKS_PER_AVENUE;
  return range(Math.floor((from - margin) / step) * step, Math.ceil(to + margin), step);
}

/** Made-up streets and parks around a region: no street data is small enough to bundle. */
export function inventStreets({ southWest, northEast, zoom }: MapRegion): FeatureCollection {
  const grid = (step: number, fromZoom: number) =>
    zoom < fromZoom
      ? []
      : gridLines(southWest.lng / BLOCK_WIDTH, northEast.lng / BLOCK_WIDTH, step).flatMap((x) =>
          gridLines(southWest.lat / BLOCK, northEast.lat / BLOCK, step).map((y) => ({ x, y })),
        );
  const roads = (kind: string, step: number, fromZoom: number, share: number) => {
    const coordinates = grid(step, fromZoom).flatMap(({ x, y }) => [
      ...(chance(x, y) < share ? [range(step + 1).map((along) => corner(x + along, y))] : []),
      ...(chance(y, x) < share ? [range(step + 1).map((along) => corner(x, y + along))] : []),
    ]);
    return feature(kind, { type: 'MultiLineString', coordinates });
  };
  const parks = grid(2, STREETS_FROM_ZOOM)
    .filter(({ x, y }) => chance(x + 1, y - 1) < 0.04)
    .map(({ x, y }) => [
      [
        ...[0, 1, 2].map((along) => corner(x + along, y)),
        ...[2, 1, 0].map((along) => corner(x + along, y + 1)),
        corner(x, y),
      ],
    ]);

  return {
    type: 'FeatureCollection',
    features: [
      feature('park', { type: 'MultiPolygon', coordinates: parks }),
      roads('street', 1, STREETS_FROM_ZOOM, 0.78),
      roads('avenue', BLOCKS_PER_AVENUE, AVENUES_FROM_ZOOM, 0.82),
    ],
  };
}
