import { CATALOGUE_SEARCH_LIMITS, parseBarcode, queryTermsOf, searchOrigins } from '@bahane/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { catalogueApi, selectSeenMatching } from '../../../core/catalogue';
import { useAppSelector } from '../../runtime';
import { useBrandSearch } from '../useBrandSearch';
import { useDebounced } from '../useDebounced';

/** Answers from the coffees that the phone has seen, at once and offline; the server adds to them. */
export function useCatalogueSearch(text: string) {
  const asked = useDebounced(text);
  const code = parseBarcode(asked);
  const terms = queryTermsOf(asked);
  const byCode = catalogueApi.useCoffeeByCodeQuery(code.valid ? code.gtins : skipToken);
  const byWords = catalogueApi.useSearchCoffeesQuery(terms, {
    skip: code.valid || terms.length === 0,
  });
  const query = code.valid ? byCode : byWords;

  const origins =
    catalogueApi.useOriginsQuery(undefined, { refetchOnMountOrArgChange: false }).data ?? [];
  const results = [
    ...searchOrigins(origins, text).map((origin) => ({ kind: 'origin', entry: origin }) as const),
    ...useBrandSearch(text).map((brand) => ({ kind: 'brand', entry: brand }) as const),
    ...useAppSelector((state) => selectSeenMatching(state, text)).map(
      (coffee) => ({ kind: 'coffee', entry: coffee }) as const,
    ),
  ];
  const isAnswered = asked === text && !query.isFetching && !query.isError;
  return {
    results: results.length > 0 || isAnswered ? results : undefined,
    isCutShort: byWords.currentData?.length === CATALOGUE_SEARCH_LIMITS.coffees,
    failed: query.isError,
    refresh: () => query.isUninitialized || query.refetch(),
  };
}
