import { DECLINE_COOLDOWN, matchingOperations } from '@bahane/domain';
import { commitIfUnchanged, operation } from '../runtime';
import { lockPair } from './pair';
import { part } from './part';
import { readActiveMatch } from './readMatches';

/** It counts as a decline both ways, or each would top the other's deck again at once. */
export const unmatch = operation(
  matchingOperations.unmatch,
  async (backend, caller, { matchId }) => {
    const match = await readActiveMatch(backend.db, matchId, caller.id);
    const otherId = match?.memberIds.find((id) => id !== caller.id);
    if (!otherId) return;
    await commitIfUnchanged(backend.db, async (change) => {
      const pair = await lockPair(backend, change, caller.id, otherId);
      if (pair.matchId !== matchId) return;
      const until = backend.clock.now() + DECLINE_COOLDOWN;
      await part(
        backend,
        change,
        pair,
        pair.memberIds.map((memberId) => ({ memberId, until })),
      );
    });
  },
);
