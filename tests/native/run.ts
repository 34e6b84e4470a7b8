// Runs Jest against a seeded backend, so that the screens have real data to draw.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { chatOperations } from '@bahane/domain';
import { seed } from '../../dev/seed';
import { setTier } from '../../dev/seed/account';
import { PERSONAS } from '../../dev/seed/personas';
import { openStage } from '../../dev/seed/stage';
import { runCommand } from '../../dev/stack/command';
import { withStack } from '../../dev/stack/launcher';

async function receivePhoto(stage, matchId) {
  const { memberIds } = (await stage.db.doc(`matches/${matchId}`).get()).data();
  const sender = { id: memberIds.find((id) => id !== PERSONAS.free.id) };
  const message = {
    matchId,
    id: randomUUID(),
    photo: await readFile('app/assets/icon.png', 'base64'),
  };
  await setTier(stage.backend, sender.id, 'premium');
  await stage.call(sender, chatOperations.sendPhoto, message);
  return message.id;
}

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
  const matchId = await firstOf(
    'matches',
    ({ status, listedFor }) => status === 'active' && listedFor.includes(PERSONAS.free.id),
  );
  const messageId = await receivePhoto(stage, matchId);
  return {
    memberId: PERSONAS.business.id,
    matchId,
    messageId,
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
