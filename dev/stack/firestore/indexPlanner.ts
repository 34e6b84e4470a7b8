import { isEqual, uniq, uniqWith } from 'es-toolkit';

const DOCUMENT_ID = '__name__';

export interface Condition {
  field: string;
  /** `equal` includes `in`; `range` includes `!=` and `not-in`. */
  kind: 'equal' | 'contains' | 'range';
}

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

/** What Firestore looks at when it chooses indexes for a query. */
export interface QueryShape {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  /** The filter as an OR of ANDs. */
  alternatives: Condition[][];
  orderBy: IndexField[];
  /** Fields that are summed or averaged. */
  aggregated?: string[];
}

export interface IndexFile {
  indexes: { collectionGroup: string; queryScope: string; fields: IndexField[] }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: { queryScope?: string; order?: string; arrayConfig?: string }[];
  }[];
}

const AUTOMATIC = [
  { order: 'ASCENDING' },
  { order: 'DESCENDING' },
  { arrayConfig: 'CONTAINS' },
].map((mode) => ({ queryScope: 'COLLECTION', ...mode }));

const lastDirection = (fields: IndexField[]) => fields.at(-1)?.order ?? 'ASCENDING';

/** Every index and every query ends by ordering on the document's id. */
const withDocumentId = (fields: IndexField[]) =>
  fields.at(-1)?.fieldPath === DOCUMENT_ID
    ? fields
    : [...fields, { fieldPath: DOCUMENT_ID, order: lastDirection(fields) }];

/** An index starts with the fields that a query pins to a value, and goes on in its sort order. */
function fieldsNeeded(query: QueryShape, conditions: Condition[]) {
  const fieldsOf = (kind: Condition['kind']) =>
    uniq(conditions.filter((condition) => condition.kind === kind).map(({ field }) => field))
      .filter((field) => field !== DOCUMENT_ID)
      .sort();
  const equal = fieldsOf('equal');
  const implied = uniq([...fieldsOf('range'), ...(query.aggregated ?? [])])
    .filter((field) => !query.orderBy.some(({ fieldPath }) => fieldPath === field))
    .map((fieldPath) => ({ fieldPath, order: lastDirection(query.orderBy) }));
  const pinned: IndexField[] = [
    ...equal.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    ...fieldsOf('contains').map((fieldPath) => ({ fieldPath, arrayConfig: 'CONTAINS' })),
  ];
  const sorted = [...query.orderBy, ...implied].filter(
    ({ fieldPath }) => !equal.includes(fieldPath),
  );
  return { pinned, sorted };
}

/** A field takes the nearest override: its own, its parent map's, or the collection's `*`. */
function singleFieldIndexes(file: IndexFile, query: QueryShape, fieldPath: string): IndexField[][] {
  const depth = (path: string) => (path === '*' ? 0 : path.length);
  const [override] = file.fieldOverrides
    .filter(({ collectionGroup }) => collectionGroup === query.collectionGroup)
    .filter((other) => other.fieldPath === '*' || `${fieldPath}.`.startsWith(`${other.fieldPath}.`))
    .sort((a, b) => depth(b.fieldPath) - depth(a.fieldPath));
  return (override?.indexes ?? AUTOMATIC).flatMap(({ queryScope = 'COLLECTION', ...mode }) =>
    queryScope === query.queryScope ? [[{ fieldPath, ...mode }]] : [],
  );
}

/** Firestore merges indexes that share the sort order, if together they cover the pinned fields. */
function isServed(file: IndexFile, query: QueryShape, pinned: IndexField[], sorted: IndexField[]) {
  const order = withDocumentId(sorted);
  if (pinned.length === 0 && isEqual(order, withDocumentId([]))) return true;

  const composite = file.indexes
    .filter((index) => index.collectionGroup === query.collectionGroup)
    .filter((index) => index.queryScope === query.queryScope)
    .map(({ fields }) => fields);
  const single = [...pinned, ...sorted].flatMap(({ fieldPath }) =>
    fieldPath === DOCUMENT_ID ? [] : singleFieldIndexes(file, query, fieldPath),
  );
  const within = (fields: IndexField[]) => (field: IndexField) =>
    fields.some(
      (other) => other.fieldPath === field.fieldPath && other.arrayConfig === field.arrayConfig,
    );
  const prefixes = [...composite, ...single]
    .map(withDocumentId)
    .filter((fields) => isEqual(fields.slice(-order.length), order))
    .map((fields) => fields.slice(0, -order.length))
    .filter((prefix) => prefix.every(within(pinned)));
  return prefixes.length > 0 && pinned.every(within(prefixes.flat()));
}

/** What `file` lacks to serve the query, in the file's own format, or null if it lacks nothing. */
export function missingIndex(file: IndexFile, query: QueryShape): Partial<IndexFile> | null {
  const { collectionGroup, queryScope } = query;
  const unserved = query.alternatives
    .map((conditions) => fieldsNeeded(query, conditions))
    .find(({ pinned, sorted }) => !isServed(file, query, pinned, sorted));
  if (!unserved) return null;

  const all = withDocumentId([...unserved.pinned, ...unserved.sorted]);
  const named = all.slice(0, -1);
  const fields = isEqual(withDocumentId(named), all) ? named : all;
  const [only, ...others] = fields;
  if (!only || others.length > 0 || only.fieldPath === DOCUMENT_ID) {
    return { indexes: [{ collectionGroup, queryScope, fields }] };
  }
  const { fieldPath, ...mode } = only;
  const indexes = uniqWith([...AUTOMATIC, { queryScope, ...mode }], isEqual);
  return { fieldOverrides: [{ collectionGroup, fieldPath, indexes }] };
}
