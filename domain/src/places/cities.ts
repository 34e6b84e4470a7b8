import { decode } from '@googlemaps/polyline-codec';
import { memoize } from 'es-toolkit/function/memoize';
import { z } from 'zod/v3';
import atlas from './atlas.json';
import type { Position } from './position';

/** One of the 81 provinces. Its id is its licence-plate code, such as '34'. */
export interface City {
  id: string;
  name: string;
  centre: Position;
}

export interface District {
  name: string;
  /** Its town centre. */
  position: Position;
  /** Its other towns and neighbourhoods, which tell how far it reaches. */
  settlements: Position[];
}

/** In Turkish alphabetical order. */
export const CITIES: readonly City[] = atlas.cities.map(({ id, name, centre }) => ({
  id,
  name,
  centre,
}));

export const cityIdSchema = z.string().refine((id) => CITIES.some((city) => city.id === id));

export function cityById(id: string): City {
  const city = CITIES.find((candidate) => candidate.id === id);
  if (!city) throw new Error(`No province has the code "${id}"`);
  return city;
}

/** In Turkish alphabetical order. */
export const districtsOf = memoize((cityId: string): readonly District[] =>
  Object.entries<string | undefined>(
    atlas.cities.find(({ id }) => id === cityId)?.districts ?? {},
  ).flatMap(([name, points = '']) => {
    const [position, ...settlements] = decode(points, atlas.decimals).map(([lat, lng]) => ({
      lat,
      lng,
    }));
    return position ? [{ name, position, settlements }] : [];
  }),
);
