import { round } from 'es-toolkit/math/round';
import { distanceBetween } from 'geofire-common';
import { z } from 'zod/v3';
import { SECOND } from '../kernel';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** A hundredth of a degree is 1.1 km from north to south, and about 0.85 km across Turkey. */
const GRID_CELLS_PER_DEGREE = 100;

/** The straight-line distance. */
export const distanceKm = (a: Position, b: Position): number =>
  distanceBetween([a.lat, a.lng], [b.lat, b.lng]);

const snap = (degrees: number) =>
  Math.round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;

/** The centre of the position's grid cell: all that is ever stored of where a member is. */
export const snapToGrid = ({ lat, lng }: Position): Position => ({
  lat: snap(lat),
  lng: snap(lng),
});

/** How long the device gets to find itself before the member is offered the city list. */
export const POSITION_FIX_TIMEOUT = 8 * SECOND;

/** A distance as people say it: 350 m, 1.4 km, 12 km. */
export function roundedDistance(km: number): { value: number; unit: 'metres' | 'kilometres' } {
  const metres = Math.max(10, Math.round(km * 100) * 10);
  if (metres < 1000) return { value: metres, unit: 'metres' };
  return { value: round(km, km < 10 ? 1 : 0), unit: 'kilometres' };
}
