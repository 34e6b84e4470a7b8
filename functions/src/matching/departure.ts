import { omit, without } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { changeEach, deleteAll, type Backend } from '../runtime';
import { invites, newcomerWatches, pairs, skips, ties, usage } from './collections';
import { lockPair } from './pair';
import { matchesOf } from './readMatches';
import { foldRosterLogs } from './roster/foldLogs';
import { editSkips } from './skipList';

const pairsOf = ({ db }: Backend, memberId: string) =>
  pairs(db).where('memberIds', 'array-contains', memberId);

/** Removes the invites that a suspended or deleted member has sent and received. */
export async function withdrawInvites(backend: Backend, memberId: string): Promise<void> {
  for (const side of ['fromId', 'toId']) {
    const own = invites(backend.db).where(side, '==', memberId);
    await changeEach(own.where('status', '==', 'pending'), async (change, { id, fromId, toId }) => {
      const pair = await lockPair(backend, change, fromId, toId);
      if (pair.invite?.id === id) pair.save({ invite: null });
    });
    await deleteAll(own);
  }
}

/** Ends a deleted member's matches. Whoever had the chat keeps it, without their name or photo. */
export function leaveMatches({ db }: Backend, memberId: string): Promise<void> {
  return changeEach(matchesOf(db, memberId), (change, match, ref) => {
    change.update(ref, {
      status: 'ended',
      members: omit(match.members, [memberId]),
      listedFor: without(match.listedFor, memberId),
      notes: match.notes.filter(({ authorId }) => authorId !== memberId),
    });
  });
}

export async function erase(backend: Backend, memberId: string): Promise<void> {
  const { db } = backend;
  await withdrawInvites(backend, memberId);
  await leaveMatches(backend, memberId);
  await eraseFromOthers(backend, memberId);
  await Promise.all(
    [skips, ties, usage, newcomerWatches].map((own) => own(db).doc(memberId).delete()),
  );
  // The edit that unlisted the member names them, and so does their sheet until it is folded in.
  await foldRosterLogs(backend);
}

function eraseFromOthers(backend: Backend, memberId: string) {
  const { db } = backend;
  const removal = FieldValue.arrayRemove(memberId);
  return Promise.all([
    changeEach(matchesOf(db, memberId), (change, { memberIds }, ref) => {
      if (without(memberIds, memberId).length > 0) change.update(ref, { memberIds: removal });
      else change.delete(ref);
    }),
    changeEach(pairsOf(backend, memberId), (change, { memberIds }, ref) => {
      change.delete(ref);
      for (const otherId of without(memberIds, memberId)) {
        change.merge(ties(db).doc(otherId), { until: { [memberId]: FieldValue.delete() } });
      }
    }),
    changeEach(skips(db).where('memberIds', 'array-contains', memberId), (change, _, { id }) =>
      editSkips(backend, change, id, (list) => list.delete(memberId)),
    ),
    changeEach(usage(db).where('seenIds', 'array-contains', memberId), (change, _, ref) => {
      change.update(ref, { seenIds: removal, dealtIds: removal });
    }),
  ]);
}
