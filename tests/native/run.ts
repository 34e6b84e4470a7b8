// Runs Jest against a seeded backend, so that the screens have real data to draw.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { seed } from '../../dev/seed';
import { PERSONAS } from '../../dev/seed/personas';
import { openStage } from '../../dev/seed/stage';
import { runCommand } from '../../dev/stack/command';
import { withStack } from '../../dev/stack/launcher';

/** Something for each route parameter to name. */
async function seedSubjects() {
  const stage = openStage();
  await seed(stage, { members: 30 });
  await stage.addMember({ id: 'suspended', status: 'suspended' });

  const firstOf = async (name, suits) => {
    const found = (await stage.db.collection(name).get()).docs.find((doc) => suits(doc.data()));
    if (!found) throw new Error(`The seed has none of the ${name} that the screens need.`);
    return found.id;
  };
  const isApproved = ({ status }) => status === 'approved';
  const isManaged = ({ ownerId }) => ownerId === PERSONAS.business.id;
  return {
    memberId: PERSONAS.business.id,
    matchId: await firstOf('matches', ({ listedFor }) => listedFor.includes(PERSONAS.free.id)),
    coffeeId: await firstOf('coffees', isApproved),
    brandId: await firstOf('brands', isManaged),
    originId: await firstOf('origins', () => true),
    venueId: await firstOf('venues', isManaged),
    kind: 'report',
    id: await firstOf('reports', ({ status }) => status === 'open'),
    eventId: await firstOf(
      'events',
      ({ hostId, visibility, earlyAccessUntil }) =>
        hostId === PERSONAS.business.id && visibility === 'public' && !earlyAccessUntil,
    ),
  };
}

runCommand(() =>
  withStack({ emulators: ['auth', 'firestore', 'functions'] }, async () => {
    const env = {
      ...process.env,
      SCREEN_SUBJECTS: JSON.stringify(await seedSubjects()),
      // Leaves Node's fetch in place: Expo's own has a native half.
      EXPO_PUBLIC_USE_RN_FETCH: '1',
    };
    const jest = spawn('jest', process.argv.slice(2), { env, stdio: 'inherit' });
    await once(jest, 'exit');
    process.exitCode = jest.exitCode ?? 1;
  }),
);
