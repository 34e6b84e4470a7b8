import type { DocumentQuery } from '@bahane/app/src/core/runtime';
import declared from '../../../firestore.indexes.json';
import { missingIndex, type Condition, type QueryShape } from './indexPlanner';

/** Why production would refuse this query, or null. The emulator runs any query, indexed or not. */
export function indexComplaint(query: QueryShape) {
  const missing = missingIndex(declared, query);
  return missing && `Missing from firestore.indexes.json: ${JSON.stringify(missing)}`;
}

const KINDS: Record<string, Condition['kind']> = {
  '==': 'equal',
  in: 'equal',
  'array-contains': 'contains',
  'array-contains-any': 'contains',
};

/** Throws if production would refuse one of the app's direct queries. */
export function requireIndexFor({ path, where = [], orderBy = [] }: DocumentQuery) {
  const complaint = indexComplaint({
    collectionGroup: path.slice(path.lastIndexOf('/') + 1),
    queryScope: 'COLLECTION',
    alternatives: [where.map(([field, operator]) => ({ field, kind: KINDS[operator] ?? 'range' }))],
    orderBy: orderBy.map(([fieldPath, direction]) => ({
      fieldPath,
      order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
    })),
  });
  if (complaint) throw new Error(complaint);
}
