import type { Profile } from '@bahane/domain';
import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { profiles } from '../runtime';

/** The Profiles that exist among these ids, in one round trip. */
export async function readProfiles(db: Firestore, ids: string[]): Promise<Map<string, Profile>> {
  if (ids.length === 0) return new Map();
  const snapshots = await db.getAll(...uniq(ids).map((id) => profiles(db).doc(id)));
  const found = snapshots.filter(({ exists }) => exists);
  return new Map(found.map((snapshot) => [snapshot.id, snapshot.data() as Profile]));
}
