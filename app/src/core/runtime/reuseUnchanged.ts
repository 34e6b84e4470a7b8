import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { isEqual } from 'es-toolkit/predicate/isEqual';

const isList = (answer: unknown): answer is { id?: string }[] => Array.isArray(answer);

/** A new answer whose unchanged parts are the old objects, so that lists redraw only what changed. */
export function reuseUnchanged(before: unknown, after: unknown): unknown {
  if (!isList(before) || !isList(after)) return copyWithStructuralSharing(before, after);
  // By id, because a row that arrives at the top moves all the others.
  const known = new Map(before.map((row) => [row.id, row]));
  const rows = after.map((row) => copyWithStructuralSharing(known.get(row.id), row));
  return isEqual(before, rows) ? before : rows;
}
