import { Refusal, type Match } from '@bahane/domain';
import { readProfiles } from '@bahane/functions/src/account';
import { readActiveMatch } from '@bahane/functions/src/matching';
import { openMatch } from '@bahane/functions/src/matching/makeMatch';
import { lockPair } from '@bahane/functions/src/matching/pair';
import { commitIfUnchanged } from '@bahane/functions/src/runtime';
import type { SeedOptions } from './options';
import type { Stage } from './stage';

/** Matches two members with no invite, so that it uses no allowance and sends no push. */
export async function addMatch({ backend, db }: Stage, a: { id: string }, b: { id: string }): Promise<Match> {
  const [first, second] = (await readProfiles(db, [a.id, b.id])).values();
  if (!first || !second) throw new Refusal('member-unavailable');
  const matchId = await commitIfUnchanged(db, async (change) => {
    const pair = await lockPair(backend, change, a.id, b.id);
    return pair.matchId ?? openMatch(backend, change, pair, [first, second], []);
  });
  const match = await readActiveMatch(db, matchId, a.id);
  if (!match) throw new Refusal('not-found');
  return match;
}

export async function seedMatching(_stage: Stage, _options: SeedOptions): Promise<void> {}
