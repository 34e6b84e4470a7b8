import { decode } from '@googlemaps/polyline-codec';
import { minBy } from 'es-toolkit/array/minBy';
import { once } from 'es-toolkit/function/once';
import pointInPolygon from 'point-in-polygon';
import atlas from './atlas.json';
import { CITIES, districtsOf, type City } from './cities';
import { distanceKm, type Position } from './position';

/** Turkey's land and its waters within 8 km, so that a ferry passenger is still in town. */
const territory = once(() => atlas.territory.map((ring) => decode(ring, atlas.decimals)));

/** A ring inside another is a hole. */
const isInTurkey = ({ lat, lng }: Position) =>
  territory().filter((ring) => pointInPolygon([lat, lng], ring)).length % 2 === 1;

const landmarks = once(() =>
  CITIES.flatMap((city) =>
    districtsOf(city.id).flatMap(({ name, position, settlements }) =>
      [position, ...settlements].map((point) => ({ city, district: name, point })),
    ),
  ),
);

/**
 * The province at a position, or null abroad and at sea. The nearest town or neighbourhood decides,
 * so the district is a suggestion: near its edge it can be the one next door.
 */
export function locateCity(position: Position): (City & { district: string }) | null {
  if (!isInTurkey(position)) return null;
  const nearest = minBy(landmarks(), ({ point }) => distanceKm(point, position));
  return nearest ? { ...nearest.city, district: nearest.district } : null;
}
