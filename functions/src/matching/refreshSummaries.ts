import { summaryOf, type MemberSummary } from '@bahane/domain';
import { isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { Change, ProfileChange } from '../runtime';
import { changeEach } from './changeEach';
import { invites } from './collections';
import { matchesOf } from './readMatches';

/** Carries a new name or photo to the invites and active matches that show it. */
export function refreshSummaries(change: Change, { before, after }: ProfileChange): void {
  if (!before || after.status === 'deleted' || isEqual(summaryOf(before), summaryOf(after))) return;
  change.afterCommit(() => spread(change.db, summaryOf(after)));
}

function spread(db: Firestore, summary: MemberSummary) {
  const { id } = summary;
  return Promise.all([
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
}
