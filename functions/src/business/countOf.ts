import type { Query } from 'firebase-admin/firestore';

/** Billed as one read for each thousand documents, and never less than one. */
export async function countOf(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}
