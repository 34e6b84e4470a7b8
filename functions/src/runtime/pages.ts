import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 300;

export async function readAll<Doc extends object>(query: Query<Doc, Doc>): Promise<Doc[]> {
  return (await query.get()).docs.map((doc) => doc.data());
}

/** Walks a query of any size with only one page in memory. */
export async function* pagesOf<Doc extends object>(
  query: Query<Doc, Doc>,
): AsyncGenerator<QueryDocumentSnapshot<Doc, Doc>[]> {
  for (let rest = query; ;) {
    const { docs } = await rest.limit(PAGE_SIZE).get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    rest = query.startAfter(docs.at(-1));
  }
}

export async function deleteAll<Doc extends object>(query: Query<Doc, Doc>): Promise<void> {
  // Names only: a page of photos would fill the memory.
  const { docs } = await query.select().limit(PAGE_SIZE).get();
  if (docs.length === 0) return;
  const batch = query.firestore.batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
  if (docs.length === PAGE_SIZE) return deleteAll(query);
}
