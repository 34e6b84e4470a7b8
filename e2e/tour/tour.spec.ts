import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '@bahane/domain';
import { uniq } from 'es-toolkit';
import { openStage } from '../../dev/seed/stage';
import { expect, test as journey } from '../support';
import { guideOf, WORDS } from './guide';
import { UNANSWERED_VISITS, VISITS } from './stops';
import { buildWorld, KARS, type World } from './world';

// The tour only looks, so unlike the journeys its tests share one seeded database.
const test = journey.extend<object, { world: World }>({
  world: [
    async ({}, provide) => {
      const stage = openStage();
      await provide(await buildWorld(stage));
      await stage.close();
    },
    { scope: 'worker' },
  ],
  stage: async ({}, provide) => {
    const stage = openStage();
    await provide(stage);
    await stage.close();
  },
});

test.describe.configure({ timeout: 900_000 });

/** Read as text, because Node cannot load the screens that the routes import. */
const registeredScreens = () =>
  readdirSync('app/src/ui')
    .map((context) => `app/src/ui/${context}/routes.ts`)
    .filter(existsSync)
    .flatMap((file) => readFileSync(file, 'utf8').match(/\w+(?=: \{\s+component:)/g) ?? []);

test('the tour stops at every screen', ({ world }) => {
  const stops = Object.values(VISITS).flatMap((plan) => Object.keys(plan(WORDS.en, world)));
  const screens = uniq(stops.map((name) => name.split(' ')[0]));
  expect(screens.sort()).toEqual(registeredScreens().sort());
});

async function setOut({ stage, phone }, visitor, language) {
  const profile = stage.db.doc(`profiles/${visitor}`);
  if ((await profile.get()).exists) await profile.update({ language });
  const page = await phone(visitor === 'guest' ? null : { id: visitor }, {
    locale: language,
    permissions: { camera: 'undetermined' },
    ...(visitor === 'kars' && { position: KARS.centre }),
  });
  await expect(page.getByRole('heading').first()).toBeVisible();
  return guideOf(page, language, visitor);
}

for (const language of LANGUAGES) {
  for (const [visitor, plan] of Object.entries(VISITS)) {
    test(`tour ${language} ${visitor}`, async ({ world, stage, phone }) => {
      const guide = await setOut({ stage, phone }, visitor, language);
      await guide.visit(plan(WORDS[language], world));
    });
  }
  for (const [visitor, plan] of Object.entries(UNANSWERED_VISITS)) {
    test(`tour ${language} unanswered ${visitor}`, async ({ world, stage, phone }) => {
      const guide = await setOut({ stage, phone }, visitor, language);
      await guide.visitUnanswered(plan(WORDS[language], world));
    });
  }
}
