import { COFFEE_LIMITS, type BrandSummary } from '@bahane/domain';
import {
  barcodes,
  brands,
  coffees,
  ensureBrand,
  idOfNames,
  readCoffeeByGtin,
  saveCoffee,
  type CoffeeContent,
} from '@bahane/functions/src/catalogue';
import { commitIfUnchanged, type Change } from '@bahane/functions/src/runtime';
import { compact, isEqual, union, uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { RowRefusal, type Outcome } from '../importer';
import type { CoffeeRow } from './readRow';

/** One brand's rows of one name are packs of one coffee. Without a brand, a name proves nothing. */
const sharedIdOf = ({ brand, name, gtins }: CoffeeRow) =>
  brand ? idOfNames(brand.name, name) : gtins[0];

async function preload(change: Change, rows: CoffeeRow[]): Promise<void> {
  const { db } = change;
  const codes = rows.flatMap(({ gtins }) => gtins.map((gtin) => barcodes(db).doc(gtin)));
  await change.preload([
    ...codes,
    ...rows.map((row) => coffees(db).doc(sharedIdOf(row))),
    ...rows.flatMap(({ brand }) => (brand ? brands(db).doc(idOfNames(brand.name)) : [])),
  ]);
  const holders = compact(await Promise.all(codes.map((code) => change.read(code))));
  await change.preload(holders.map(({ coffeeId }) => coffees(db).doc(coffeeId)));
}

async function ensureBrands(change: Change, rows: CoffeeRow[], createdAt: number) {
  const named = uniqBy(compact(rows.map(({ brand }) => brand)), ({ name }) => idOfNames(name));
  const saved = new Map<string, BrandSummary>();
  for (const brand of named) {
    const id = idOfNames(brand.name);
    if ((await change.read(brands(change.db).doc(id)))?.status === 'rejected') continue;
    saved.set(id, await ensureBrand(change, { ...brand, status: 'approved', createdAt }));
  }
  return saved;
}

/** The id that a row belongs under, and the coffee that is there already, earlier rows counted. */
async function locate(change: Change, drafts: Map<string, CoffeeContent>, row: CoffeeRow) {
  const current = async (id: string) =>
    drafts.get(id) ?? (await change.read(coffees(change.db).doc(id)));
  const [holder] = compact(
    await Promise.all(row.gtins.map((gtin) => readCoffeeByGtin(change, gtin))),
  );
  if (holder) return { id: holder.id, known: await current(holder.id) };

  const sibling = await current(sharedIdOf(row));
  const takesRow =
    !sibling ||
    (idOfNames(sibling.name) === idOfNames(row.name) &&
      union(sibling.gtins, row.gtins).length <= COFFEE_LIMITS.barcodes);
  return takesRow
    ? { id: sharedIdOf(row), known: sibling }
    : { id: row.gtins[0], known: undefined };
}

/** What a row states replaces what was known; an empty cell erases nothing. */
function merge(known: CoffeeContent, row: CoffeeContent): CoffeeContent {
  return {
    ...known,
    gtins: union(known.gtins, row.gtins),
    name: idOfNames(known.name) === idOfNames(row.name) ? known.name : row.name,
    brand: row.brand ?? known.brand,
    origins: row.origins.length > 0 ? row.origins : known.origins,
    process: row.process ?? known.process,
    notes: row.notes.length > 0 ? row.notes : known.notes,
  };
}

const MODERATORS_BUSINESS = {
  pending: 'a member has suggested this barcode; decide that in the admin queue first',
  rejected: 'a moderator has removed this coffee',
};

export function saveRows(db: Firestore, rows: CoffeeRow[], now: number): Promise<Outcome[]> {
  return commitIfUnchanged(db, async (change) => {
    await preload(change, rows);
    const brandsById = await ensureBrands(change, rows, now);
    const drafts = new Map<string, CoffeeContent>();

    async function draft(row: CoffeeRow): Promise<Outcome> {
      const { id, known } = await locate(change, drafts, row);
      if (known && known.status !== 'approved')
        return new RowRefusal(MODERATORS_BUSINESS[known.status]);
      const brand = (row.brand && brandsById.get(idOfNames(row.brand.name))) ?? null;
      if (row.brand && !brand) return new RowRefusal('a moderator has removed this brand');
      const { unrecognised, ...facts } = row;
      const stated: CoffeeContent = { ...facts, id, brand, status: 'approved', createdAt: now };
      const coffee = known ? merge(known, stated) : stated;
      drafts.set(id, coffee);
      if (!known?.gtins.includes(row.gtins[0])) return 'added';
      return isEqual(known, coffee) ? 'unchanged' : 'updated';
    }

    const outcomes: Outcome[] = [];
    for (const row of rows) outcomes.push(await draft(row));
    for (const coffee of drafts.values()) await saveCoffee(change, coffee);
    return outcomes;
  });
}
