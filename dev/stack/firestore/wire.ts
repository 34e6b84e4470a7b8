import type { Condition, QueryShape } from './indexPlanner';

// The parts of google.firestore.v1's messages that the tap reads.

interface FieldReference {
  field: { fieldPath: string };
}

interface Filter {
  compositeFilter?: { op: string; filters: Filter[] };
  fieldFilter?: FieldReference & { op: string };
  unaryFilter?: FieldReference & { op: string };
}

interface StructuredQuery {
  from: { collectionId?: string; allDescendants?: boolean }[];
  where?: Filter;
  orderBy?: (FieldReference & { direction: string })[];
  offset?: number;
}

export interface WireRequest {
  structuredQuery?: StructuredQuery;
  structuredAggregationQuery?: {
    structuredQuery: StructuredQuery;
    aggregations: { alias: string; count?: object; sum?: FieldReference; avg?: FieldReference }[];
  };
  documents?: string[];
  writes?: object[];
}

export interface WireReply {
  document?: object | null;
  documents?: object[];
  result?: { aggregateFields: Record<string, { integerValue?: string }> } | null;
}

const KINDS: Record<string, Condition['kind']> = {
  EQUAL: 'equal',
  IN: 'equal',
  IS_NULL: 'equal',
  IS_NAN: 'equal',
  ARRAY_CONTAINS: 'contains',
  ARRAY_CONTAINS_ANY: 'contains',
};

function alternativesOf({ compositeFilter, fieldFilter, unaryFilter }: Filter = {}): Condition[][] {
  const leaf = fieldFilter ?? unaryFilter;
  if (leaf) return [[{ field: leaf.field.fieldPath, kind: KINDS[leaf.op] ?? 'range' }]];
  const parts = compositeFilter?.filters.map(alternativesOf) ?? [];
  if (compositeFilter?.op === 'OR') return parts.flat();
  return parts.reduce(
    (product, part) => product.flatMap((left) => part.map((right) => [...left, ...right])),
    [[]],
  );
}

/** The query in a request, or null if it holds none that could need an index. */
export function queryShapeOf(request: WireRequest): QueryShape | null {
  const aggregation = request.structuredAggregationQuery;
  const query = request.structuredQuery ?? aggregation?.structuredQuery;
  const from = query?.from[0];
  if (!query || !from?.collectionId) return null;
  return {
    collectionGroup: from.collectionId,
    queryScope: from.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    alternatives: alternativesOf(query.where),
    orderBy: (query.orderBy ?? []).map(({ field, direction }) => ({
      fieldPath: field.fieldPath,
      order: direction,
    })),
    aggregated: aggregation?.aggregations.flatMap(
      ({ sum, avg }) => (sum ?? avg)?.field.fieldPath ?? [],
    ),
  };
}
