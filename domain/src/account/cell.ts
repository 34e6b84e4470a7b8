import { istanbulDay } from '../kernel';
import { snapToGrid, type Position } from '../places';
import type { Profile } from './profile';

/** Few enough that nobody can locate another member by moving about and watching distances. */
export const CELL_MOVES_PER_DAY = 6;

type Whereabouts = Pick<Profile, 'cell' | 'cellMoves'>;

/** Where a member is stored after reporting `position`. Null withdraws the position. */
export function moveTo(
  { cell, cellMoves }: Whereabouts,
  position: Position | null,
  now: number,
): Whereabouts {
  if (!position) return { cell: null, cellMoves };

  const next = snapToGrid(position);
  const day = istanbulDay(now);
  const movesToday = cellMoves.day === day ? cellMoves.count : 0;
  const isSameCell = cell?.lat === next.lat && cell.lng === next.lng;
  if (isSameCell || movesToday >= CELL_MOVES_PER_DAY) return { cell, cellMoves };
  return { cell: next, cellMoves: { day, count: movesToday + 1 } };
}
