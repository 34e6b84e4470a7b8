import { isShownToStrangers, Refusal, relationIn, type Profile } from '@bahane/domain';
import { profiles, type Backend, type Change } from '../runtime';
import { isBlocked } from '../safety';
import { lockPair } from './pair';

/**
 * Another member and what stands between the two, if the caller may see them. Every reason why not
 * gets the same refusal, so that a block cannot be told from a pause.
 */
export async function approach(
  backend: Backend,
  change: Change,
  caller: Profile,
  memberId: string,
) {
  if (memberId === caller.id) throw new Refusal('member-unavailable');
  // The pair is read first: a block that lands after the check below then breaks the lock.
  const pair = await lockPair(backend, change, caller.id, memberId);
  const [member, blocked] = await Promise.all([
    change.read(profiles(backend.db).doc(memberId)),
    isBlocked(backend.db, caller.id, memberId),
  ]);
  if (blocked || member?.status !== 'active') throw new Refusal('member-unavailable');

  const relation = relationIn(pair, caller.id);
  const choseCaller = relation.kind === 'matched' || relation.kind === 'invitedYou';
  if (!choseCaller && !isShownToStrangers(member)) throw new Refusal('member-unavailable');
  return { pair, member, relation, choseCaller };
}
