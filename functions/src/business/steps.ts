import { featuredUntilFor, type Entitlement, type Profile } from '@bahane/domain';
import { compact, omit } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { brands } from '../catalogue';
import { entitlements } from '../membership';
import {
  commitIfUnchanged,
  deleteAll,
  exportRows,
  exportValue,
  profiles,
  readAll,
  type Change,
  type Steps,
} from '../runtime';
import { venues, writeVenues } from '../spots';
import { claimsBy, visitors } from './collections';
import { release } from './ownership';

const venuesOf = (db: Firestore, ownerId: string) =>
  readAll(venues(db).where('ownerId', '==', ownerId));
const visitsBy = (db: Firestore, memberId: string) =>
  visitors(db).where('memberId', '==', memberId);

async function holdingsOf(db: Firestore, ownerId: string) {
  const [ownVenues, ownBrands] = await Promise.all([
    venuesOf(db, ownerId),
    readAll(brands(db).where('ownerId', '==', ownerId)),
  ]);
  return [
    ...ownVenues.map(({ id, name }) => ({ kind: 'venue' as const, id, name })),
    ...ownBrands.map(({ id, name }) => ({ kind: 'brand' as const, id, name })),
  ];
}

/** `written` is what this change is writing, which its reads cannot see. */
async function refreshBadges(
  change: Change,
  ownerId: string,
  written: { profile?: Profile; entitlement?: Entitlement },
) {
  const { db } = change;
  const found = await venuesOf(db, ownerId);
  if (found.length === 0) return;
  const featuredUntil = featuredUntilFor(
    written.profile ?? (await change.hold(profiles(db).doc(ownerId))),
    written.entitlement ?? (await change.hold(entitlements(db).doc(ownerId))),
  );
  const current = await Promise.all(found.map(({ id }) => change.read(venues(db).doc(id))));
  const owned = compact(current).filter((venue) => venue.ownerId === ownerId);
  await writeVenues(
    change,
    owned.map((venue) => ({ ...venue, featuredUntil })),
  );
}

async function giveUpEverything(change: Change, memberId: string) {
  for (const { ref } of (await claimsBy(change.db, memberId).get()).docs) change.delete(ref);
  await release(change, memberId, await holdingsOf(change.db, memberId));
}

export const steps: Steps = {
  entitlementChanged: (_backend, change, entitlement) =>
    refreshBadges(change, entitlement.userId, { entitlement }),

  async profileChanged(_backend, change, { before, after }) {
    if (!before || before.status === after.status) return;
    if (after.status === 'deleted') await giveUpEverything(change, after.id);
    else await refreshBadges(change, after.id, { profile: after });
  },

  async erase({ db }, memberId) {
    await commitIfUnchanged(db, (change) => giveUpEverything(change, memberId));
    await deleteAll(visitsBy(db, memberId));
  },

  exportData: ({ db }, memberId) => ({
    claims: exportRows(claimsBy(db, memberId)),
    managedPages: exportValue(() => holdingsOf(db, memberId)),
    pageViews: exportRows(visitsBy(db, memberId), (visitor) => omit(visitor, ['purgeAt'])),
  }),
};
