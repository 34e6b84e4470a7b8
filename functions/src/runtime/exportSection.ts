import { EXPORT_PAGE_SIZE, Refusal } from '@bahane/domain';
import { attempt, identity } from 'es-toolkit';
import { FieldPath, type DocumentReference, type Query } from 'firebase-admin/firestore';

/** Reads what stands under one heading of an export. A list names the path that it stopped at. */
export type ExportSection = (after?: string) => Promise<{ content: unknown; next?: string }>;

export const exportValue =
  (read: () => Promise<unknown>): ExportSection =>
  async () => ({ content: (await read()) ?? null });

export const exportDoc = <Doc extends object>(
  ref: DocumentReference<Doc, Doc>,
  describe: (doc: Doc) => unknown = identity,
): ExportSection =>
  exportValue(async () => {
    const doc = (await ref.get()).data();
    return doc && describe(doc);
  });

/** For whatever grows with a member's history. `describe` leaves a row out by returning null. */
export function exportRows<Doc extends object>(
  query: Query<Doc, Doc>,
  describe: (doc: Doc, id: string) => unknown = identity,
  pageSize = EXPORT_PAGE_SIZE,
): ExportSection {
  const ordered = query.orderBy(FieldPath.documentId()).limit(pageSize);
  return async (after) => {
    const [, rest] = attempt(() =>
      after ? ordered.startAfter(query.firestore.doc(after)) : ordered,
    );
    if (!rest) throw new Refusal('invalid-input', { field: 'after' });
    const { docs } = await rest.get();
    const rows = await Promise.all(docs.map((doc) => describe(doc.data(), doc.id)));
    return { content: rows.filter(Boolean), next: docs[pageSize - 1]?.ref.path };
  };
}
