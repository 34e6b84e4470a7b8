import {
  ERASURE_DELAY,
  HOUR,
  INACTIVE_AFTER,
  isShownToStrangers,
  MINUTE,
  rankingByTaste,
  startOfIstanbulDay,
} from '@bahane/domain';
import { findMembers } from '@bahane/functions/src/matching';
import { declaredCollections } from '@bahane/functions/src/runtime';
import { setImmediate } from 'node:timers/promises';
import { pickBy, range, sum, xor } from 'es-toolkit';
import { expect, test } from 'vitest';
import { inventProfile } from '../../../dev/seed/account';
import { useScriptedPush } from '../../support/scriptedPush';
import { NOON, useStage } from '../../support/stage';
import { placesHolding } from '../moderation/traces';
import { invariantsOf } from './invariants';
import { moderate, PEOPLE_MOVES } from './peopleMoves';
import { PLACE_MOVES } from './placeMoves';
import { addTown } from './town';

const { SEED = '1', ROUNDS = '3' } = process.env;
const MOVES_PER_ROUND = 4;
/** Shorter than the erasure's delay, which no real call outlasts either. */
const ROUND_LENGTH = MINUTE;

const push = useScriptedPush();
const stage = useStage({ push });

const runJobs = (me, { ledger }) => ledger.witness(me.id, 'jobs', stage.runJobs);
const MOVES = [...PEOPLE_MOVES, ...PLACE_MOVES, [2, runJobs]].flatMap(([weight, move]) =>
  range(weight).map(() => move),
);

/** All members at once. Rounds straddle 16:00, midnight and 08:00 in turn. */
async function playRound(town, round: number) {
  const { members, ledger } = town;
  stage.clock.set(startOfIstanbulDay(NOON) + (16 + 8 * round) * HOUR - ROUND_LENGTH / 2);
  const [blocksBefore, pushesBefore] = [[...ledger.blocks], push.sent.length];
  await Promise.all(
    members.map(async (me) => {
      for (let move = 0; move < MOVES_PER_ROUND; move++) {
        // Time passes between the server's steps, never within one.
        await setImmediate();
        stage.clock.advance(ROUND_LENGTH / MOVES_PER_ROUND / members.length);
        await (me.isModerator ? moderate : me.dice.oneOf(MOVES))(me, town);
      }
    }),
  );
  for (const { to, title, body } of push.sent.slice(pushesBefore)) {
    const { id } = members.find(({ pushToken }) => pushToken === to.token);
    ledger.checkBlocks(blocksBefore, id, 'A push', [title, body]);
  }
}

async function readEverything() {
  const names = declaredCollections().map((path) => path.split('/').at(-1));
  const read = async (name) => {
    const { docs } = await stage.db.collectionGroup(name).get();
    return [name, docs.map((doc) => ({ ...doc.data(), id: doc.id, path: doc.ref.path }))];
  };
  return Object.fromEntries(await Promise.all(names.map(read)));
}

const mayBeShown = (profile) =>
  isShownToStrangers(profile) && stage.now() - profile.lastActiveAt < INACTIVE_AFTER;

async function brokenInvariants(town) {
  const stored = await readEverything();
  for (const invite of stored.invites) town.ledger.invites.set(invite.id, invite);
  const found = await findMembers(stage.backend, inventProfile(stage.now(), { id: 'visitor' }), {
    ranking: rankingByTaste(() => 0),
    limit: town.members.length,
  });
  const breaches = {
    ...invariantsOf(town, stored, push.sent),
    'every answer is a reply or a refusal, and none crosses a block': town.ledger.faults,
    'Discover finds exactly those who may be shown': xor(
      ...[found.members, stored.profiles.filter(mayBeShown)].map((some) =>
        some.map(({ id }) => id),
      ),
    ),
  };
  return pickBy(breaches, (each) => each.length > 0);
}

test(
  `a busy town on a bad network keeps every invariant (seed ${SEED})`,
  { timeout: Number(ROUNDS) * 2 * MINUTE },
  async ({ annotate }) => {
    const town = await addTown(stage, SEED);
    const { outcomes, deletedIds } = town.ledger;
    for (const round of range(Number(ROUNDS))) {
      await playRound(town, round);
      expect(await brokenInvariants(town), `after round ${round + 1}`).toEqual({});
    }

    stage.clock.advance(ERASURE_DELAY);
    await stage.runJobs();
    expect(await brokenInvariants(town)).toEqual({});
    expect(await placesHolding(stage, [...deletedIds])).toEqual([]);

    await annotate(
      `${sum(Object.values(outcomes))} calls: ${Object.entries(outcomes).sort().join('; ')}`,
    );
    // The run means something only if it pressed against the limits.
    expect(Object.keys(outcomes)).toEqual(
      expect.arrayContaining([
        'acceptInvite ok',
        'sendMessage ok',
        'blockMember ok',
        'joinEvent event-full',
        'sendInvite invite-limit',
        'openCard profile-limit',
      ]),
    );
  },
);
