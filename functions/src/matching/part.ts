import type { MemberPair } from '@bahane/domain';
import type { Change } from '../runtime';
import { invites, matches } from './collections';
import type { LockedPair } from './pair';

/** Ends the Match and removes every invite between the two: an unmatch and a block look alike. */
export async function part(change: Change, pair: LockedPair, cooldowns: MemberPair['cooldowns']) {
  const { db } = change;
  const { memberIds, matchId } = pair;
  const between = await invites(db)
    .where('fromId', 'in', memberIds)
    .where('toId', 'in', memberIds)
    .get();
  pair.save({ invite: null, matchId: null, cooldowns });
  for (const { ref } of between.docs) change.delete(ref);
  if (matchId) change.update(matches(db).doc(matchId), { status: 'ended', listedFor: [] });
}
