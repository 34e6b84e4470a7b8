import { DECLINE_COOLDOWN, matchingOperations, partnerIn } from '@bahane/domain';
import { commitIfUnchanged, operation } from '../runtime';
import { matches } from './collections';
import { lockPair } from './pair';
import { closeMatch, part } from './part';

/**
 * It counts as a decline both ways, or each would top the other's deck again at once. It also
 * removes the chat that a deleted member left behind.
 */
export const unmatch = operation(matchingOperations.unmatch, (backend, caller, { matchId }) =>
  commitIfUnchanged(backend.db, async (change) => {
    const match = await change.read(matches(backend.db).doc(matchId));
    if (!match?.listedFor.includes(caller.id)) return;
    const partner = partnerIn(match, caller.id);
    if (!partner) return closeMatch(backend, change, match);

    const pair = await lockPair(backend, change, caller.id, partner.id);
    if (pair.matchId !== matchId) return;
    const until = backend.clock.now() + DECLINE_COOLDOWN;
    const cooldowns = pair.memberIds.map((memberId) => ({ memberId, until }));
    await part(backend, change, pair, cooldowns);
  }),
);
