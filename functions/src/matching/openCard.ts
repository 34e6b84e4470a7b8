import {
  afterSeeing,
  freeProfilesLeft,
  matchingOperations,
  memberCardOf,
  Refusal,
} from '@bahane/domain';
import { commitIfUnchanged, operation, type Backend, type Change } from '../runtime';
import { isUnlimited, readUsage, saveUsage } from './allowance';
import { approach } from './approach';

export const openCard = operation(matchingOperations.openCard, (backend, caller, { memberId }) =>
  commitIfUnchanged(backend.db, async (change) => {
    const { member, relation, choseCaller } = await approach(backend, change, caller, memberId);
    const wasCharged = !choseCaller && (await chargeForCard(backend, change, caller.id, memberId));
    return { card: memberCardOf(member, caller, backend.clock.now()), relation, wasCharged };
  }),
);

async function chargeForCard(backend: Backend, change: Change, viewerId: string, memberId: string) {
  if (await isUnlimited(backend, viewerId)) return false;
  const used = await readUsage(backend, change, viewerId);
  if (used.seenIds.includes(memberId)) return false;
  if (freeProfilesLeft(used) <= 0) throw new Refusal('profile-limit');
  saveUsage(change, afterSeeing(used, [memberId]));
  return true;
}
