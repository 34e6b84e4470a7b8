import { lotIn, rosterListingOf, type RosterEdit } from '@bahane/domain';
import { groupBy, isEqual } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { Backend, Change, ProfileChange } from '../../runtime';
import { rosterLogs } from '../collections';
import { foldCity } from './foldLogs';

/** Four times what a log takes in a minute's rush, and a twentieth of what its document holds. */
export const OVERDUE_LOG_LENGTH = 250;

const logOf = (db: Firestore, cityId: string, lot: number | string) =>
  rosterLogs(db).doc(`${cityId}_${lot}`);

/** Appends without reading, so a rush of sign-ups or moods has nothing to fight over. */
export function logRosterEdits(
  { db, random }: Backend,
  change: Change,
  cityId: string,
  edits: RosterEdit[],
): void {
  for (const [lot, own] of Object.entries(groupBy(edits, ({ group }) => lotIn(group)))) {
    const entries = FieldValue.arrayUnion(...own.map((edit) => ({ nonce: random.id(), edit })));
    change.merge(logOf(db, cityId, lot), { cityId, entries });
  }
}

/** If the job is down, the edits themselves fold, so that no log can fill and refuse one. */
async function foldIfOverdue(backend: Backend, cityId: string, { group }: RosterEdit) {
  const log = (await logOf(backend.db, cityId, lotIn(group)).get()).data();
  if (log && log.entries.length >= OVERDUE_LOG_LENGTH) await foldCity(backend, cityId);
}

export function relist(backend: Backend, change: Change, { before, after }: ProfileChange): void {
  const old = before && rosterListingOf(before);
  const listing = rosterListingOf(after);
  const isSameCity = before?.cityId === after.cityId;
  if (isSameCity && isEqual(old, listing)) return;

  function log(cityId: string, edit: RosterEdit) {
    logRosterEdits(backend, change, cityId, [edit]);
    change.afterCommit(() => foldIfOverdue(backend, cityId, edit).catch(logError));
  }
  if (old && !(isSameCity && old.group === listing?.group)) {
    log(before.cityId, { id: old.id, group: old.group });
  }
  if (listing) log(after.cityId, listing);
}
