import { catalogueOperations as operations } from '@bahane/domain';
import {
  barcodes,
  brands,
  coffees,
  decideBrand,
  decideCoffee,
  idOfNames,
  pendingBrands,
  pendingCoffees,
} from '@bahane/functions/src/catalogue';
import { suggestions } from '@bahane/functions/src/catalogue/collections';
import { commitIfUnchanged, readAll } from '@bahane/functions/src/runtime';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { addCatalogue, GUJI_ID } from '../../../dev/seed/catalogue';
import { GUJI } from '../../../dev/seed/sampleCoffees';
import { outcomeOf, useStage } from '../../support/stage';

const stage = useStage();
const { db } = stage;
const gtin = '08690000000005';
const FIELDS = {
  name: 'Bensa',
  brandName: 'Yeni Kavurucu',
  originIds: [],
  process: null,
  notes: [],
};

const suggest = (member, changes = {}) =>
  stage.call(member, operations.suggestCoffee, { ...FIELDS, gtin, ...changes });
const decide = (how, id, verdict) =>
  commitIfUnchanged(db, (change) => how(stage.backend, change, id, verdict));
const read = async (collection, id) => (await collection(db).doc(id).get()).data();

let author;
beforeEach(async () => {
  [author] = await Promise.all([stage.addMember(), addCatalogue(stage, [GUJI])]);
});

it('merges simultaneous suggestions of one code, each filling the others’ blanks', async () => {
  const authors = await Promise.all(range(3).map(() => stage.addMember()));
  const parts = [{ process: 'washed' }, { originIds: ['sidama'] }, { notes: ['Kayısı'] }];
  await Promise.all(authors.map((member, at) => suggest(member, parts[at])));

  const waiting = await readAll(pendingCoffees(db));
  expect(waiting).toMatchObject([
    { gtins: [gtin], process: 'washed', origins: [{ id: 'sidama' }], notes: ['Kayısı'] },
  ]);
  expect(await readAll(pendingBrands(db))).toMatchObject([
    { name: 'Yeni Kavurucu', ownerId: null },
  ]);

  const decision = await decide(decideCoffee, waiting[0].id, { status: 'approved' });
  expect(decision.authorIds.sort()).toEqual(authors.map(({ id }) => id).sort());
  expect(await read(brands, idOfNames('Yeni Kavurucu'))).toMatchObject({ status: 'approved' });
  expect((await readAll(suggestions(db))).map(({ status }) => status)).toEqual(
    Array(3).fill('approved'),
  );
  expect(
    await decide(decideCoffee, waiting[0].id, { status: 'rejected', reason: 'Late' }),
  ).toBeNull();
});

it('lets a suggestion’s only author correct it, and nobody once it is shared', async () => {
  await suggest(author, { name: 'Bensq', brandName: 'Yeni Kavurucuu', process: 'washed' });
  const { coffeeId } = await suggest(author);
  await suggest(await stage.addMember(), { name: 'Başka' });
  await suggest(author, { name: 'Bambaşka' });
  expect(await read(coffees, coffeeId)).toMatchObject({ name: 'Bensa', process: null });
  expect(await readAll(pendingBrands(db))).toMatchObject([{ name: 'Yeni Kavurucu' }]);
});

it('files another spelling of a roaster under the known one', async () => {
  const { coffeeId } = await suggest(author, { brandName: ' LODOS-kavurucu' });
  expect((await read(coffees, coffeeId)).brand.name).toBe(GUJI.roaster);
  expect(await readAll(pendingBrands(db))).toEqual([]);
});

it('leaves an approved coffee as it is, and points to it', async () => {
  const before = await read(coffees, GUJI_ID);
  expect(await suggest(author, { gtin: `0${GUJI.barcode}` })).toEqual({
    coffeeId: GUJI_ID,
    status: 'approved',
  });
  expect(await read(coffees, GUJI_ID)).toEqual(before);
});

it('adds another pack of a known coffee to it on approval', async () => {
  const { coffeeId } = await suggest(author);
  const corrections = { ...FIELDS, name: 'GUJI NATUREL', brandName: GUJI.roaster };
  expect(await decide(decideCoffee, coffeeId, { status: 'approved', corrections })).toMatchObject({
    id: GUJI_ID,
  });

  expect(await readAll(coffees(db))).toMatchObject([
    { name: GUJI.name, gtins: [`0${GUJI.barcode}`, gtin] },
  ]);
  expect(await read(barcodes, gtin)).toEqual({ coffeeId: GUJI_ID });
  expect(await readAll(suggestions(db))).toMatchObject([{ coffeeId: GUJI_ID }]);
  expect(await readAll(pendingBrands(db))).toEqual([]);
});

it('gives the author the reason for a rejection, and lets the code be suggested afresh', async () => {
  const first = await suggest(author, { notes: ['Kâğıt'] });
  await decide(decideCoffee, first.coffeeId, { status: 'rejected', reason: 'Not a coffee' });
  expect(await readAll(suggestions(db))).toMatchObject([
    { status: 'rejected', reason: 'Not a coffee' },
  ]);
  expect(await readAll(pendingBrands(db))).toEqual([]);

  await suggest(author);
  expect(await readAll(pendingCoffees(db))).toMatchObject([{ notes: [] }]);
  expect(await readAll(suggestions(db))).toMatchObject([{ status: 'pending', reason: null }]);
});

it.each([
  [{ status: 'approved', corrections: { name: GUJI.roaster, type: 'roaster' } }, GUJI.roaster],
  [{ status: 'approved', corrections: { name: 'YENİ Kavurucu', type: 'brand' } }, 'YENİ Kavurucu'],
  [{ status: 'rejected', reason: 'No such roaster' }, undefined],
])('carries the verdict on a brand over to its waiting coffee: %j', async (verdict, name) => {
  await suggest(author);
  await decide(decideBrand, idOfNames(FIELDS.brandName), verdict);
  expect((await readAll(pendingCoffees(db)))[0].brand?.name).toBe(name);
  expect(await readAll(pendingBrands(db))).toEqual([]);
});

it('refuses bad input and stores none of it', async () => {
  for (const bad of [
    { gtin: '08690000000004' },
    { brandName: '—' },
    { brandName: '' },
    { originIds: ['atlantis'] },
  ]) {
    expect(await outcomeOf(suggest(author, bad))).toBe('invalid-input');
  }
  expect(await readAll(pendingBrands(db))).toEqual([]);
});
