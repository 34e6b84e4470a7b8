import {
  catalogueOperations as operations,
  fitOfCoffee,
  HOUR,
  scoreCompatibility,
  type Coffee,
  type Profile,
} from '@bahane/domain';
import { coffees, idOfNames } from '@bahane/functions/src/catalogue';
import { profiles, readAll } from '@bahane/functions/src/runtime';
import { orderBy } from 'es-toolkit';
import { readRow } from '../../ops/import/coffees/readRow';
import { saveRows } from '../../ops/import/coffees/saveRows';
import { loadOrigins } from '../../ops/import/origins/loadOrigins';
import { PERSONAS } from './personas';
import { GUJI, ROASTER_NAMES, SAMPLE_COFFEES } from './sampleCoffees';
import type { Stage } from './stage';

const MEMBERS_WITH_LIKES = 60;
const LIKES_PER_COFFEE = 2;
const SHELF_LENGTH = 3;

export const ROASTERS = ROASTER_NAMES.map((name) => ({ id: idOfNames(name), name }));
export const GUJI_ID = idOfNames(GUJI.roaster, GUJI.name);

/** The origins and the sample coffees, through the importer. Safe to repeat. */
export async function addCatalogue({ db, now }: Stage, rows = SAMPLE_COFFEES): Promise<void> {
  await Promise.all([loadOrigins(db), saveRows(db, rows.map(readRow), now())]);
}

const suits = (coffee: Coffee, { tasteNotes }: Pick<Profile, 'tasteNotes'>) =>
  fitOfCoffee(coffee, tasteNotes)?.verdict === 'good';

export async function seedCatalogue(stage: Stage): Promise<void> {
  await addCatalogue(stage);
  const all = await readAll(coffees(stage.db));
  const members = orderBy(
    await readAll(profiles(stage.db).limit(MEMBERS_WITH_LIKES)),
    [(member) => scoreCompatibility(PERSONAS.free, member, stage.now()).total],
    ['desc'],
  ).filter(({ status }) => status === 'active');

  const likes = all.flatMap((coffee, at) =>
    members
      .filter((member) => suits(coffee, member))
      .slice(at, at + LIKES_PER_COFFEE)
      .map((member) =>
        stage.call(member, operations.likeCoffee, { coffeeId: coffee.id, liked: true }),
      ),
  );
  const scans = Object.values(PERSONAS).flatMap((persona) =>
    all
      .filter((coffee) => suits(coffee, persona))
      .slice(0, SHELF_LENGTH)
      .map(({ id }, at) =>
        stage.call(persona, operations.recordScan, {
          coffeeId: id,
          scannedAt: stage.now() - (1 + 30 * at) * HOUR,
        }),
      ),
  );
  await Promise.all([...likes, ...scans]);
}
