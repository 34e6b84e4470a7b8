import { summaryOf, type MemberSummary } from '@bahane/domain';
import { isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { changeEach, profiles, type Change, type ProfileChange } from '../runtime';
import { invites } from './collections';
import { matchesOf } from './readMatches';

/** Carries a new name or photo to the invites and active matches that show it. */
export function refreshSummaries(change: Change, { before, after }: ProfileChange): void {
  if (!before || after.status === 'deleted' || isEqual(summaryOf(before), summaryOf(after))) return;
  change.afterCommit(() => spread(change.db, summaryOf(after)));
}

async function spread(db: Firestore, summary: MemberSummary): Promise<void> {
  const { id } = summary;
  await Promise.all([
    changeEach(invites(db).where('fromId', '==', id), (change, _, ref) => {
      change.update(ref, { from: summary });
    }),
    changeEach(invites(db).where('toId', '==', id), (change, _, ref) => {
      change.update(ref, { to: summary });
    }),
    changeEach(matchesOf(db, id).where('status', '==', 'active'), (change, match, ref) => {
      if (!(id in match.members)) return;
      change.set(ref, { ...match, members: { ...match.members, [id]: summary } });
    }),
  ]);
  // A later edit may have spread first, and just been overwritten.
  const latest = (await profiles(db).doc(id).get()).data();
  if (latest && !isEqual(summaryOf(latest), summary)) await spread(db, summaryOf(latest));
}
