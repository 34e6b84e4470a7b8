import type { CollectionReference } from 'firebase-admin/firestore';

/** The documents that exist among these ids, in their order, in one round trip. */
export async function readByIds<Doc extends object>(
  collection: CollectionReference<Doc, Doc>,
  ids: string[],
): Promise<Doc[]> {
  if (ids.length === 0) return [];
  const snapshots = await collection.firestore.getAll(...ids.map((id) => collection.doc(id)));
  return snapshots.filter(({ exists }) => exists).map((snapshot) => snapshot.data() as Doc);
}
