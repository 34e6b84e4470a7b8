import {
  companyPrefixOf,
  isSingleOrigin,
  searchedTextsOf,
  searchTermsOf,
  sortKeyOf,
  type Coffee,
} from '@bahane/domain';
import { difference, isEqual, uniq } from 'es-toolkit';
import type { Change } from '../runtime';
import { barcodes, coffees, type StoredCoffee } from './collections';
import { idOfNames } from './saveBrand';

export type CoffeeContent = Omit<Coffee, 'sortKey'>;

function withQueryFields(coffee: CoffeeContent): StoredCoffee {
  const { id, name, origins, gtins } = coffee;
  return {
    ...coffee,
    sortKey: sortKeyOf(name, id),
    terms: searchTermsOf(searchedTextsOf(coffee)),
    originIds: uniq(origins.flatMap((origin) => [origin.id, origin.countryId])),
    isSingleOrigin: isSingleOrigin(coffee),
    nameKey: idOfNames(coffee.brand?.name ?? '', name),
    companyPrefixes: uniq(gtins.flatMap((gtin) => companyPrefixOf(gtin) ?? [])),
  };
}

/** A rejected coffee lets go of its codes, so that they can be suggested again. */
const heldCodes = (coffee?: CoffeeContent) =>
  coffee && coffee.status !== 'rejected' ? coffee.gtins : [];

/**
 * The one way to write a coffee. Look its new codes up with `readCoffeeByGtin` in the same change
 * first: the change then fails if another coffee takes one of them in the meantime.
 */
export async function saveCoffee(change: Change, coffee: CoffeeContent): Promise<void> {
  const ref = coffees(change.db).doc(coffee.id);
  const before = await change.read(ref);
  const after = withQueryFields(coffee);
  if (isEqual(before, after)) return;

  change.set(ref, after);
  for (const gtin of difference(heldCodes(after), heldCodes(before))) {
    change.set(barcodes(change.db).doc(gtin), { coffeeId: coffee.id });
  }
  for (const gtin of difference(heldCodes(before), heldCodes(after))) {
    change.delete(barcodes(change.db).doc(gtin));
  }
}
