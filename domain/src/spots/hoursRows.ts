import { groupBy } from 'es-toolkit/array/groupBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { uniqWith } from 'es-toolkit/array/uniqWith';
import { MINUTES_PER_DAY, shiftOf, type OpeningHours } from './openingHours';

/** Hours as a person enters them: the same two clock times on some days. */
export interface HoursRow {
  days: number[];
  opens: number;
  closes: number;
}

export function hoursFromRows(rows: HoursRow[]): OpeningHours | null {
  const shifts = rows.flatMap(({ days, opens, closes }) =>
    days.map((day) => shiftOf(day, opens, closes)),
  );
  return shifts.length > 0 ? uniqWith(shifts, isEqual) : null;
}

export function rowsFromHours(hours: OpeningHours | null): HoursRow[] {
  const alike = Object.values(groupBy(hours ?? [], ({ opens, closes }) => `${opens}-${closes}`));
  return alike.flatMap((shifts) =>
    shifts.slice(0, 1).map(({ opens, closes }) => ({
      days: shifts.map(({ day }) => day),
      opens,
      closes: closes % MINUTES_PER_DAY,
    })),
  );
}
