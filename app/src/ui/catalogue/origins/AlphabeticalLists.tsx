import type { BrandType } from '@bahane/domain';
import { catalogueApi, type CoffeeList } from '../../../core/catalogue';
import { PagedList } from '../../design';
import { pagingOf, useSlots } from '../../runtime';
import { BrandRow, CoffeeRow } from '../rows';
import { NothingYet } from './NothingYet';

const asList = {
  gap: 'xxs',
  keyOf: ({ id }: { id: string }) => id,
  empty: <NothingYet />,
} as const;

export function Coffees({ list }: { list: CoffeeList }) {
  const query = catalogueApi.useCoffeesInfiniteQuery(list);
  const coffees = query.data?.pages.flat();
  const { AdBanner } = useSlots();
  return (
    <PagedList
      {...asList}
      {...pagingOf(query)}
      items={coffees}
      renderItem={(coffee, row) => (
        <>
          <CoffeeRow coffee={coffee} />
          <AdBanner list="origins" row={row} rows={coffees} />
        </>
      )}
    />
  );
}

export function Brands({ type }: { type: BrandType }) {
  const query = catalogueApi.useBrandsInfiniteQuery(type);
  return (
    <PagedList
      {...asList}
      {...pagingOf(query)}
      items={query.data?.pages.flat()}
      renderItem={(brand) => <BrandRow brand={brand} />}
    />
  );
}
