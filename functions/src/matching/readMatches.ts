import type { Match } from '@bahane/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { readAll } from '../runtime';
import { matches } from './collections';

export const matchesOf = (db: Firestore, memberId: string) =>
  matches(db).where('memberIds', 'array-contains', memberId);

/** Null unless the Match is active and this member is in it. */
export async function readActiveMatch(
  db: Firestore,
  matchId: string,
  memberId: string,
): Promise<Match | null> {
  const match = (await matches(db).doc(matchId).get()).data();
  return match?.status === 'active' && match.memberIds.includes(memberId) ? match : null;
}

export function activeMatchesOf(db: Firestore, memberId: string): Promise<Match[]> {
  return readAll(matchesOf(db, memberId).where('status', '==', 'active'));
}
