import type { BlockedMember } from '@bahane/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Change } from '../runtime';
import { blockLists, separations } from './collections';

/** Everyone whom this member has blocked or is blocked by, in one read. */
export async function blockedIdsOf(db: Firestore, memberId: string): Promise<Set<string>> {
  return new Set((await separations(db).doc(memberId).get()).data()?.memberIds);
}

/** Whether either of the two has blocked the other. */
export async function isBlocked(db: Firestore, a: string, b: string): Promise<boolean> {
  return (await blockedIdsOf(db, a)).has(b);
}

export async function readBlockList(change: Change, ownerId: string): Promise<BlockedMember[]> {
  return (await change.hold(blockLists(change.db).doc(ownerId)))?.members ?? [];
}

export async function editSeparations(
  change: Change,
  ownerId: string,
  edit: (memberIds: string[]) => string[],
): Promise<void> {
  const ref = separations(change.db).doc(ownerId);
  change.set(ref, { memberIds: edit((await change.read(ref))?.memberIds ?? []) });
}
