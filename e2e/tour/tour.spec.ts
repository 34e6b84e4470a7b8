import { readFileSync } from 'node:fs';
import { en } from '@bahane/app/src/ui/language/en';
import { tr } from '@bahane/app/src/ui/language/tr';
import { LANGUAGES } from '@bahane/domain';
import { compact, difference, sortBy, uniq } from 'es-toolkit';
import { globSync } from 'tinyglobby';
import { openStage } from '../../dev/seed/stage';
import { withVideoCamera } from '../catalogue/camera';
import { expect, test as journey } from '../support';
import { walk } from './guide';
import { everyScreen } from './screens';
import { STATES, stopsOf, withUsualStates, type Stop } from './stops';
import { setOut } from './visitors';
import { FIRST_MEMBERS, worldOf } from './world';

const WORDS = { tr, en };

// The tour only looks, so unlike the journeys its tests share a database.
const test = journey.extend({
  stage: async ({}, provide) => {
    const stage = openStage();
    await provide(stage);
    await stage.close();
  },
});

test.use({ launchOptions: withVideoCamera });
test.describe.configure({ timeout: 1_800_000 });

/** Read as text, because Node cannot load the screens that the routes import. */
const registeredScreens = () =>
  globSync('app/src/ui/*/routes.ts').flatMap(
    (file) => readFileSync(file, 'utf8').match(/\w+(?=: \{\s+component:)/g) ?? [],
  );

test('the tour has every screen in every state, or says why not', () => {
  const entries = everyScreen(en, {});
  const lacks = registeredScreens().flatMap((screen) => {
    const planned = screen in entries ? Object.keys(withUsualStates(entries[screen])) : [];
    return difference(STATES, planned).map((state) => `${screen}: ${state}`);
  });
  expect(lacks).toEqual([]);
});

const wanted = new RegExp(process.env.STOPS ?? '');
const stopsIn = (...plan: Parameters<typeof everyScreen>) =>
  Object.entries(everyScreen(...plan))
    .flatMap(([screen, entry]) => stopsOf(screen, entry))
    .filter(({ screen, state }) => wanted.test(`${screen}: ${state}`));

/** One phone walks all the stops of a leg. */
const legOf = ({ visitor, outage }: Stop) => compact([visitor, outage]).join(' ');
const byWorld = sortBy(stopsIn(en, {}), [({ visitor }) => visitor in FIRST_MEMBERS]);

for (const leg of uniq(byWorld.map(legOf))) {
  for (const language of LANGUAGES) {
    test(`tour ${language} ${leg}`, async ({ stage, phone }) => {
      const words = WORDS[language];
      const world = await worldOf(stage, leg.split(' ')[0]);
      const stops = stopsIn(words, world).filter((stop) => legOf(stop) === leg);
      const page = await setOut({ stage, phone }, stops[0], language);
      await walk(page, stops, words, `tour/${language}`);
    });
  }
}
