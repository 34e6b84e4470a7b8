import { mapValues } from 'es-toolkit/object/mapValues';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

const idOf = (row: unknown, index: number): unknown => (isPlainObject(row) && row.id) || index;

/** A new answer whose unchanged parts are the old objects, so that lists redraw only what changed. */
export function reuseUnchanged(before: unknown, after: unknown): unknown {
  if (isEqual(before, after)) return before;
  if (Array.isArray(before) && Array.isArray(after)) {
    // By id, because a row that arrives at the top moves all the others.
    const known = new Map(before.map((row: unknown, index) => [idOf(row, index), row]));
    return after.map((row: unknown, index) => reuseUnchanged(known.get(idOf(row, index)), row));
  }
  if (!isPlainObject(before) || !isPlainObject(after)) return after;
  return mapValues(after, (part: unknown, key) => reuseUnchanged(before[key], part));
}
