import {
  CATALOGUE_PAGE_SIZE,
  CATALOGUE_SEARCH_LIMITS,
  catalogueOperations as operations,
  closestMatches,
  namedMatchesFirst,
  ORIGIN_INDEX_ID,
  searchedTextsOf,
  widerAndWider,
  type Brand,
  type BrandType,
  type Coffee,
  type Origin,
  type OriginIndex,
  type OriginSummary,
} from '@bahane/domain';
import { api, calling, running, type DocumentQuery, type PageRequest } from '../runtime';
import { PEOPLE_TAG } from '../safety';
import { guessBrand, readBrands, readCoffees } from './reading';
import { coffeeGone, coffeeWithCode } from './seenCoffees';

type Filters = NonNullable<DocumentQuery['where']>;

export type CoffeeList = 'all' | 'singleOrigin' | { brandId: string } | { originId: string };

function filtersOf(list: CoffeeList): Filters {
  if (list === 'all') return [];
  if (list === 'singleOrigin') return [['isSingleOrigin', '==', true]];
  return 'brandId' in list
    ? [['brand.id', '==', list.brandId]]
    : [['originIds', 'array-contains', list.originId]];
}

const withTerms = (terms: string[]): Filters => terms.map((term) => [`terms.${term}`, '==', true]);

const searchCoffees = running(async (terms: string[], _ports, { dispatch }) => {
  for (const asked of widerAndWider(terms)) {
    const wanted = { where: withTerms(asked), limit: CATALOGUE_SEARCH_LIMITS.coffees };
    const found = await dispatch(readCoffees(wanted, 'listed'));
    if (found.length > 0) return closestMatches(found, searchedTextsOf, terms);
  }
  return [];
});

const pageAfter = (sortKey: string, where: Filters): Omit<DocumentQuery, 'path'> => ({
  where,
  orderBy: [['sortKey', 'asc']],
  startAfter: [sortKey],
  limit: CATALOGUE_PAGE_SIZE,
});

const inAlphabeticalPages = {
  initialPageParam: '',
  getNextPageParam: (page: { sortKey: string }[]) => page[CATALOGUE_PAGE_SIZE - 1]?.sortKey,
  refetchCachedPages: false,
};

export const CATALOGUE_TAG = 'Catalogue';

export const catalogueApi = api
  .enhanceEndpoints({ addTagTypes: [CATALOGUE_TAG, PEOPLE_TAG] })
  .injectEndpoints({
    endpoints: (build) => ({
      coffeeByCode: build.query({
        ...running(async (gtins: string[], _ports, { dispatch }) => {
          const where: Filters = [['gtins', 'array-contains-any', gtins]];
          return (
            coffeeWithCode(
              await dispatch(readCoffees({ where, limit: gtins.length }, 'opened')),
              gtins,
            ) ?? null
          );
        }),
        keepUnusedDataFor: 0,
      }),
      /** Null once it has left the catalogue. */
      coffee: build.query({
        ...running(async (coffeeId: string, _ports, { dispatch }) => {
          const [coffee] = await dispatch(
            readCoffees({ where: [['id', '==', coffeeId]], limit: 1 }, 'opened'),
          );
          if (!coffee) dispatch(coffeeGone(coffeeId));
          return coffee ?? null;
        }),
        keepUnusedDataFor: 0,
      }),
      likelyBrand: build.query({
        ...running((gtin: string, { documents }) => guessBrand(documents, gtin)),
        keepUnusedDataFor: 0,
      }),
      coffees: build.infiniteQuery<Coffee[], CoffeeList, string>({
        ...running(
          ({ queryArg, pageParam }: PageRequest<CoffeeList, string>, _ports, { dispatch }) =>
            dispatch(readCoffees(pageAfter(pageParam, filtersOf(queryArg)), 'listed')),
        ),
        infiniteQueryOptions: inAlphabeticalPages,
        providesTags: [CATALOGUE_TAG],
      }),
      brands: build.infiniteQuery<Brand[], BrandType, string>({
        ...running(({ queryArg: type, pageParam }: PageRequest<BrandType, string>, { documents }) =>
          readBrands(documents, pageAfter(pageParam, [['type', '==', type]])),
        ),
        infiniteQueryOptions: inAlphabeticalPages,
      }),
      /** The approved ones among at most 30 ids. */
      brandsById: build.query({
        ...running(async (ids: string[], { documents }) =>
          ids.length > 0
            ? readBrands(documents, { where: [['id', 'in', ids]], limit: ids.length })
            : [],
        ),
        providesTags: [CATALOGUE_TAG],
      }),
      searchCoffees: build.query({
        ...searchCoffees,
        keepUnusedDataFor: 0,
      }),
      searchBrands: build.query({
        ...running(async (terms: string[], { documents }) => {
          const wanted = { where: withTerms(terms), limit: CATALOGUE_SEARCH_LIMITS.brands };
          return namedMatchesFirst(await readBrands(documents, wanted), terms);
        }),
        keepUnusedDataFor: 0,
      }),
      origins: build.query(
        running<OriginSummary[]>(
          async (_, { documents }) =>
            (await documents.get<OriginIndex>(`originIndex/${ORIGIN_INDEX_ID}`))?.origins ?? [],
        ),
      ),
      origin: build.query(
        running((originId: string, { documents }) => documents.get<Origin>(`origins/${originId}`)),
      ),
      coffeePeople: build.query({
        ...calling(operations.listCoffeePeople),
        providesTags: [PEOPLE_TAG],
      }),
    }),
  });
