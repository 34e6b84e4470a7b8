import type { Claim, QueuedClaim } from '@bahane/domain';
import { compact } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { readProfiles } from '../account';
import { claims } from './collections';
import { readListedPage } from './ownership';

export const pendingClaims = (db: Firestore) => claims(db).where('status', '==', 'pending');

export function describeClaims(waiting: Claim[], db: Firestore): Promise<QueuedClaim[]> {
  return Promise.all(
    waiting.map(async ({ claimantId, ...claim }) => {
      const ownerId = (await readListedPage(db, claim.target))?.ownerId;
      const people = await readProfiles(db, compact([claimantId, ownerId]));
      const nameOf = (id?: string | null) => people.get(id ?? '')?.displayName ?? null;
      return { ...claim, claimantName: nameOf(claimantId), ownerName: nameOf(ownerId) };
    }),
  );
}
