import type { Match, MemberPair } from '@bahane/domain';
import type { Backend, Change } from '../runtime';
import { invites, matches } from './collections';
import type { LockedPair } from './pair';

/** Ends the Match and removes every invite between the two: an unmatch and a block look alike. */
export async function part(
  backend: Backend,
  change: Change,
  pair: LockedPair,
  cooldowns: MemberPair['cooldowns'],
): Promise<void> {
  const { db } = backend;
  const { memberIds, matchId } = pair;
  pair.save({ invite: null, matchId: null, cooldowns });
  const between = invites(db).where('fromId', 'in', memberIds).where('toId', 'in', memberIds);
  for (const { ref } of (await between.get()).docs) change.delete(ref);

  const match = matchId && (await change.read(matches(db).doc(matchId)));
  if (match) await closeMatch(backend, change, match);
}

/** Takes the chat away from whoever still has it. */
export async function closeMatch(backend: Backend, change: Change, match: Match): Promise<void> {
  change.update(matches(backend.db).doc(match.id), {
    status: 'ended',
    listedFor: [],
    members: {},
    notes: [],
  });
  for (const { matchEnded } of backend.steps) await matchEnded?.(backend, change, match);
}
