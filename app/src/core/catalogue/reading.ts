import { companyPrefixOf, type Brand, type BrandSummary, type Coffee } from '@bahane/domain';
import { omit } from 'es-toolkit/object/omit';
import type { DocumentQuery, Documents, UseCase } from '../runtime';
import { coffeesSeen, type SeenAs } from './seenCoffees';

type Wanted = Omit<DocumentQuery, 'path'>;

async function readApproved<Entry>(
  documents: Documents,
  path: string,
  { where = [], ...rest }: Wanted,
) {
  const query: DocumentQuery = { ...rest, path, where: [['status', '==', 'approved'], ...where] };
  // Search terms are most of a document, and of no use on the phone.
  return (await documents.list<{ terms: unknown }>(query)).map(
    (entry) => omit(entry, ['terms']) as Entry,
  );
}

export const readBrands = (documents: Documents, wanted: Wanted) =>
  readApproved<Brand>(documents, 'brands', wanted);

/** Every coffee that the phone reads is remembered, so that it opens and scans offline. */
export const readCoffees =
  (wanted: Wanted, as: SeenAs): UseCase<Promise<Coffee[]>> =>
  async (dispatch, _getState, { documents }) => {
    const coffees = await readApproved<Coffee>(documents, 'coffees', wanted);
    dispatch(coffeesSeen({ coffees, as }));
    return coffees;
  };

/** The brand of a code's company prefix, if it has just one: then its first is also its last. */
export async function guessBrand(documents: Documents, gtin: string): Promise<BrandSummary | null> {
  const prefix = companyPrefixOf(gtin);
  if (!prefix) return null;
  const where: Wanted['where'] = [
    ['companyPrefixes', 'array-contains', prefix],
    ['brand.id', '>', ''],
  ];
  const [first, last] = await Promise.all(
    (['asc', 'desc'] as const).map(async (direction) => {
      const [coffee] = await readApproved<Coffee>(documents, 'coffees', {
        where,
        orderBy: [['brand.id', direction]],
        limit: 1,
      });
      return coffee?.brand;
    }),
  );
  return first && first.id === last?.id ? first : null;
}
