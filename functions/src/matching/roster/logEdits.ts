import { lotIn, rosterListingOf, type RosterEdit } from '@bahane/domain';
import { groupBy, isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import type { Backend, Change, ProfileChange } from '../../runtime';
import { rosterLogs } from '../collections';

/** Appends without reading, so a rush of sign-ups or moods has nothing to fight over. */
export function logRosterEdits(
  { db, random }: Backend,
  change: Change,
  cityId: string,
  edits: RosterEdit[],
): void {
  for (const [lot, own] of Object.entries(groupBy(edits, ({ group }) => lotIn(group)))) {
    const entries = FieldValue.arrayUnion(...own.map((edit) => ({ nonce: random.id(), edit })));
    change.merge(rosterLogs(db).doc(`${cityId}_${lot}`), { cityId, entries });
  }
}

export function relist(backend: Backend, change: Change, { before, after }: ProfileChange): void {
  const old = before && rosterListingOf(before);
  const listing = rosterListingOf(after);
  const isSameCity = before?.cityId === after.cityId;
  if (isSameCity && isEqual(old, listing)) return;

  if (old && !(isSameCity && old.group === listing?.group)) {
    logRosterEdits(backend, change, before.cityId, [{ id: old.id, group: old.group }]);
  }
  if (listing) logRosterEdits(backend, change, after.cityId, [listing]);
}
