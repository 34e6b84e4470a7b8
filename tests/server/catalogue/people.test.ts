import {
  accountOperations,
  catalogueOperations as operations,
  INACTIVE_AFTER,
  MAX_COFFEE_PEOPLE,
  safetyOperations,
} from '@bahane/domain';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { addCatalogue, GUJI_ID as coffeeId } from '../../../dev/seed/catalogue';
import { GUJI } from '../../../dev/seed/sampleCoffees';
import { useStage } from '../../support/stage';

const stage = useStage();

async function addLiker(spec = {}) {
  const member = await stage.addMember({ tasteNotes: ['bold'], ...spec });
  await stage.call(member, operations.likeCoffee, { coffeeId, liked: true });
  return member;
}

let viewer;
const people = () => stage.call(viewer, operations.listCoffeePeople, { coffeeId });

beforeEach(async () => {
  await addCatalogue(stage, [GUJI]);
  viewer = await addLiker({ tasteNotes: ['fruity', 'floral'] });
});

it('lists who likes it, then whose taste it fits, with only a name, a photo and a score', async () => {
  const liker = await addLiker();
  const near = await stage.addMember({ tasteNotes: ['fruity', 'chocolatey'] });
  const twin = await stage.addMember({ tasteNotes: ['fruity', 'floral'] });
  await stage.addMember({ tasteNotes: ['fruity'] });

  const row = ({ id }, score, likesIt) => ({
    member: { id, displayName: 'Deniz', photoId: null },
    score,
    likesIt,
  });
  expect(await people()).toEqual([
    row(liker, 50, true),
    row(twin, 80, false),
    row(near, 60, false),
  ]);
});

it('leaves out the blocked, the paused, the hidden, the long gone and those who moved away', async () => {
  const [blocked, blocker, paused, hidden, mover] = await Promise.all(
    range(5).map(() => addLiker({ tasteNotes: ['fruity', 'floral'] })),
  );
  await Promise.all([
    stage.call(viewer, safetyOperations.blockMember, { memberId: blocked.id }),
    stage.call(blocker, safetyOperations.blockMember, { memberId: viewer.id }),
    addLiker({ lastActiveAt: stage.now() - INACTIVE_AFTER }),
    stage.call(paused, accountOperations.editProfile, { paused: true }),
    stage.call(hidden, accountOperations.editProfile, { hidden: true }),
    stage.call(mover, accountOperations.editProfile, { home: { cityId: '35', district: null } }),
  ]);
  expect(await people()).toEqual([]);

  viewer = await stage.addMember({ cityId: '35' });
  expect(await people()).toMatchObject([{ member: { id: mover.id }, likesIt: true }]);
});

it('reads a bounded number of documents however many like it', async () => {
  await Promise.all(range(20).map(() => addLiker()));
  const { result, reads } = await stage.meter.measure(people);
  expect(result).toHaveLength(MAX_COFFEE_PEOPLE);
  expect(reads).toBeLessThanOrEqual(30);
});
