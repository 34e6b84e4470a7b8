import type { Firestore } from 'firebase-admin/firestore';
import { commitIfUnchanged } from '../runtime';
import { recommendations, venues } from './collections';

export async function countRecommendations(db: Firestore, venueId: string): Promise<number> {
  return (await recommendations(db).where('venueId', '==', venueId).count().get()).data().count;
}

/**
 * Rolls a venue's recommendations up into its count. Whoever writes a count looks again, since a
 * call that found the old one right in the meantime has already left.
 */
export async function recount(db: Firestore, venueId: string): Promise<void> {
  const ref = venues(db).doc(venueId);
  const wasRight = await commitIfUnchanged(db, async (change) => {
    const venue = await change.read(ref);
    const recommendCount = await countRecommendations(db, venueId);
    if (!venue || venue.recommendCount === recommendCount) return true;
    change.update(ref, { recommendCount });
    return false;
  });
  if (!wasRight) await recount(db, venueId);
}
