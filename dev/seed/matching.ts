import {
  matchingOperations,
  Refusal,
  scoreCompatibility,
  type Match,
  type Profile,
} from '@bahane/domain';
import { readProfiles } from '@bahane/functions/src/account';
import { readActiveMatch } from '@bahane/functions/src/matching';
import { openMatch } from '@bahane/functions/src/matching/makeMatch';
import { lockPair } from '@bahane/functions/src/matching/pair';
import { commitIfUnchanged } from '@bahane/functions/src/runtime';
import { chunk, orderBy, uniqBy } from 'es-toolkit';
import { emailOf } from './account';
import { addCrowd } from './crowd/addCrowd';
import { inventCrowd } from './crowd/inventCrowd';
import type { SeedOptions } from './options';
import { PERSONAS } from './personas';
import type { Stage } from './stage';

export { addCrowd };

const CROWD_SIZE = 240;
const ACCOUNTS_PER_IMPORT = 1000;
/** So many of a persona's best matches are left for their deck. */
const KEPT_FOR_THE_DECK = 12;

/** Matches two members with no invite, so that it uses no allowance and sends no push. */
export async function addMatch(
  { backend, db }: Stage,
  a: { id: string },
  b: { id: string },
): Promise<Match> {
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

async function addHistory(stage: Stage, persona: { id: string }, acquaintances: Profile[]) {
  const invite = (from: { id: string }, to: { id: string }, message?: string) =>
    stage.call(from, matchingOperations.sendInvite, { memberId: to.id, message });
  const histories: ((other: Profile) => Promise<unknown>)[] = [
    (other) => addMatch(stage, persona, other),
    (other) => addMatch(stage, persona, other),
    (other) =>
      invite(other, persona, 'Damak tadımız çok benziyor, bir kahve?').then(() =>
        invite(persona, other),
      ),
    (other) => invite(other, persona),
    (other) =>
      invite(other, persona, 'Moda’da yeni bir kavurucu açılmış. Hafta sonu deneyelim mi?'),
    (other) => invite(persona, other, 'Kahve bahane, sohbet şahane.'),
  ];
  for (const history of histories) {
    const other = acquaintances.shift();
    if (other) await history(other);
  }
}

export async function seedMatching(
  stage: Stage,
  { members = CROWD_SIZE, tastes }: SeedOptions,
): Promise<void> {
  const crowd = await addCrowd(stage, inventCrowd(members, stage.now(), tastes));
  for (const group of chunk(crowd, ACCOUNTS_PER_IMPORT)) {
    await stage.backend.auth.importUsers(
      group.map(({ id }) => ({ uid: id, email: emailOf(id), emailVerified: true })),
    );
  }
  for (const persona of Object.values(PERSONAS)) {
    const scored = crowd.map((member) => ({
      ...member,
      score: scoreCompatibility(persona, member, stage.now()).total,
    }));
    const others = orderBy(scored, ['score'], ['desc']).slice(KEPT_FOR_THE_DECK);
    await addHistory(
      stage,
      persona,
      uniqBy(others, ({ displayName }) => displayName),
    );
  }
  await addMatch(stage, PERSONAS.free, PERSONAS.premium);
}
