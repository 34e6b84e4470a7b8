import { accountOperations, MAX_BLOCKED_MEMBERS, safetyOperations } from '@bahane/domain';
import { blockedIdsOf, isBlocked } from '@bahane/functions/src/safety';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { outcomeOf, useStage } from '../../support/stage';

const stage = useStage();
const two = () => Promise.all([stage.addMember(), stage.addMember({ displayName: 'Berk' })]);
const block = (by, { id, displayName }) =>
  stage.call(by, safetyOperations.blockMember, { memberId: id, knownAs: displayName });
const unblock = (by, { id }) => stage.call(by, safetyOperations.unblockMember, { memberId: id });
const bothWays = (a, b) =>
  Promise.all([isBlocked(stage.db, a.id, b.id), isBlocked(stage.db, b.id, a.id)]);

test('a block holds both ways, is known in one read, and is harmless to repeat', async () => {
  const [a, b] = await two();
  await block(a, b);
  expect(await block(a, b)).toEqual({
    members: [{ id: b.id, displayName: 'Berk', blockedAt: stage.now() }],
  });
  expect(await stage.meter.measure(() => blockedIdsOf(stage.db, b.id))).toMatchObject({
    result: new Set([a.id]),
    reads: 1,
  });
});

test('blocking back does not reveal the name that the other has taken since', async () => {
  const [a, b] = await two();
  await block(b, a);
  await stage.call(b, accountOperations.editProfile, { displayName: 'Yeni Ad' });
  expect((await block(a, b)).members).toMatchObject([{ displayName: 'Berk' }]);
});

test('only the blocker can lift a block, and two blocks need two unblocks', async () => {
  const [a, b] = await two();
  await block(a, b);
  await unblock(b, a);
  expect(await bothWays(a, b)).toEqual([true, true]);
  await block(b, a);
  await unblock(a, b);
  expect(await bothWays(a, b)).toEqual([true, true]);
  await unblock(b, a);
  expect(await bothWays(a, b)).toEqual([false, false]);
});

test('a block that races an unblock stands, and two unblocks at once both count', async () => {
  await Promise.all(
    range(4).map(async () => {
      const [a, b] = await two();
      await block(a, b);
      await Promise.all([unblock(a, b), block(b, a)]);
      expect(await bothWays(a, b)).toEqual([true, true]);
      await block(a, b);
      await Promise.all([unblock(a, b), unblock(b, a)]);
      expect(await bothWays(a, b)).toEqual([false, false]);
    }),
  );
});

test('a member cannot block themself, nobody, or more than the limit', async () => {
  const [a, b] = await two();
  expect(await outcomeOf(block(a, a))).toBe('forbidden');
  expect(await outcomeOf(block(a, { id: 'nobody' }))).toBe('not-found');
  await stage.db
    .doc(`blockLists/${a.id}`)
    .set({ members: range(MAX_BLOCKED_MEMBERS).map((n) => ({ id: `m${n}` })) });
  expect(await outcomeOf(block(a, b))).toBe('too-many-blocks');
});
