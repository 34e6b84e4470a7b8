import { MODERATION_PAGE_SIZE, type ModerationCursor, type ModerationPage } from '@bahane/domain';
import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';

/** A page in order of time. Its cursor holds while rows before it are decided and drop out. */
export async function readPage<Doc extends object>(
  query: Query<Doc, Doc>,
  [timeField, direction]: [string, OrderByDirection],
  after: ModerationCursor | null | undefined,
): Promise<ModerationPage<Doc>> {
  const ordered = query.orderBy(timeField, direction).orderBy(FieldPath.documentId(), direction);
  const rest = after ? ordered.startAfter(after.at, after.id) : ordered;
  const { docs } = await rest.limit(MODERATION_PAGE_SIZE).get();
  const last = docs[MODERATION_PAGE_SIZE - 1];
  return {
    rows: docs.map((doc) => doc.data()),
    next: last ? { at: Number(last.get(timeField)), id: last.id } : null,
  };
}
