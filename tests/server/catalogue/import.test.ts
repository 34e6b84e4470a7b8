import { catalogueOperations } from '@bahane/domain';
import {
  barcodes,
  brands,
  catalogueContext,
  coffees,
  originIndex,
} from '@bahane/functions/src/catalogue';
import { readAll } from '@bahane/functions/src/runtime';
import { noop } from 'es-toolkit';
import { expect, it } from 'vitest';
import { coffeeImporter } from '../../../ops/import/coffees/coffeeImporter';
import { loadOrigins } from '../../../ops/import/origins/loadOrigins';
import { runImport } from '../../../ops/import/runImport';
import { csvFile } from '../../support/csvFile';
import { useStage } from '../../support/stage';

const stage = useStage();
const { db } = stage;
const importRows = (...rows) =>
  runImport(coffeeImporter, csvFile(['barcode,name,roaster,notes', ...rows].join('\n')), {
    db,
    now: stage.now(),
    report: noop,
  });

const ROWS = [
  '8690000000005,Guji,Kırk Yıl,Çilek',
  '8690000000012,GUJI,KIRK-YIL,',
  '8690000000029,Café Pérou,,',
  '8690000000036,Café Pérou,,',
];

it('joins one roaster’s packs of a coffee, and writes nothing when run again', async () => {
  expect(await importRows(...ROWS)).toMatchObject({ added: 4 });
  const all = await readAll(coffees(db).orderBy('sortKey'));
  expect(all.map(({ name, gtins }) => [name, gtins.length])).toEqual([
    ['Café Pérou', 1],
    ['Café Pérou', 1],
    ['Guji', 2],
  ]);
  expect(await readAll(brands(db))).toMatchObject([
    { name: 'Kırk Yıl', type: 'roaster', status: 'approved' },
  ]);
  expect(await readAll(barcodes(db))).toHaveLength(4);

  stage.clock.advance(1000);
  const again = await stage.meter.measure(() => importRows(...ROWS));
  expect(again).toMatchObject({ writes: 0, result: { added: 0, unchanged: 4 } });
});

it('takes what a row states and erases nothing for an empty cell', async () => {
  await importRows(ROWS[0]);
  expect(await importRows('8690000000005,Hambela,,')).toMatchObject({ updated: 1 });
  const [coffee] = await readAll(coffees(db));
  expect(coffee).toMatchObject({
    name: 'Hambela',
    brand: { name: 'Kırk Yıl' },
    notes: ['Çilek'],
    terms: { hamb: true },
  });
});

it('does not take a new coffee for one that once had its name', async () => {
  await importRows(ROWS[0]);
  await importRows('8690000000005,Hambela,,', ROWS[1]);
  expect(await readAll(coffees(db).orderBy('sortKey'))).toMatchObject([
    { name: 'GUJI' },
    { name: 'Hambela' },
  ]);
});

it('leaves a suggested code to the moderators', async () => {
  const fields = { name: 'Bensa', brandName: 'Yeni', originIds: [], process: null, notes: [] };
  await stage.call(await stage.addMember(), catalogueOperations.suggestCoffee, {
    ...fields,
    gtin: '08690000000029',
  });
  expect(await importRows(ROWS[2])).toMatchObject({ refused: 1 });
  expect(await readAll(coffees(db))).toMatchObject([{ name: 'Bensa', status: 'pending' }]);
});

it.each(['coffee', 'brand'])('does not bring back a %s that a moderator removed', async (kind) => {
  await importRows(ROWS[0]);
  const [coffee] = await readAll(coffees(db));
  await catalogueContext.steps.reportTargets[kind].remove(
    stage.backend,
    { coffee, brand: coffee.brand }[kind].id,
  );
  expect(await importRows(ROWS[0])).toMatchObject({ refused: 1 });
});

it('brings a coffee’s copy of an origin up to date when the origins are loaded', async () => {
  await importRows(ROWS[0]);
  const [{ id, origins }] = await readAll(coffees(db));
  const outdated = { origins: [{ ...origins[0], altitudeM: 1 }] };
  await Promise.all([
    coffees(db).doc(id).update(outdated),
    originIndex(db).doc('all').set(outdated),
  ]);
  await loadOrigins(db);
  expect(await readAll(coffees(db))).toMatchObject([{ origins }]);
});
