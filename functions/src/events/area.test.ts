import { distanceKm, EVENT_RADIUS_KM } from '@bahane/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { areaAround, axesOf, cellsOf } from './area';

const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((steps) => steps / 1e4);

test('anywhere in Turkey, a point on the edge of a circle lies in its cells and its bounds', () => {
  const circles = fc.record({
    lat: between(35, 43),
    lng: between(25, 45),
    radiusKm: fc.integer(EVENT_RADIUS_KM),
  });
  fc.assert(
    fc.property(circles, between(0, 7), ({ radiusKm, ...centre }, angle) => {
      const away = (degrees: number) => ({
        lat: centre.lat + degrees * Math.cos(angle),
        lng: centre.lng + degrees * Math.sin(angle),
      });
      let degrees = 1;
      for (let step = 0; step < 4; step++) degrees *= radiusKm / distanceKm(centre, away(degrees));
      const edge = away(degrees);

      const { cells, bounds } = areaAround(centre, radiusKm);

      expect(cellsOf(edge).filter((cell) => cells.includes(cell))).toHaveLength(1);
      for (const axis of ['north', 'east', 'northEast', 'northWest'] as const) {
        expect(axesOf(edge)[axis]).toBeGreaterThanOrEqual(bounds[axis].from);
        expect(axesOf(edge)[axis]).toBeLessThanOrEqual(bounds[axis].to);
      }
    }),
    { seed: 1, numRuns: 3000 },
  );
});
