import type { Coffee } from '@bahane/domain';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useEffect } from 'react';
import {
  resolveKeptScans,
  scanDropped,
  selectKeptScansWithCoffee,
  shelfApi,
  type KeptScan,
  type ShelfEntry,
  type ShelfView,
} from '../../../core/catalogue';
import { pagingOf, useAppDispatch, useAppSelector, useAttempt } from '../../runtime';

export type ShelfLine = { key: string; touchedAt: number } & (ShelfEntry | { scan: KeptScan });

function lineOfScan({ scan, coffee }: { scan: KeptScan; coffee?: Coffee }): ShelfLine {
  const touchedAt = scan.scannedAt;
  return coffee
    ? { key: coffee.id, coffee, liked: false, touchedAt }
    : { key: scan.gtins[0], scan, touchedAt };
}

/** The server's shelf together with the scans that only this phone holds. */
export function useShelf(view: ShelfView) {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const query = shelfApi.useShelfInfiniteQuery(view);
  const [removeFromShelf] = shelfApi.useRemoveFromShelfMutation();
  const kept = useAppSelector(selectKeptScansWithCoffee);
  useEffect(() => {
    if (view === 'all') void dispatch(resolveKeptScans({ unknownToo: true }));
  }, [dispatch, view]);

  const saved = query.currentData?.pages
    .flatMap(({ entries }) => entries)
    .map((entry) => ({ ...entry, key: entry.coffee.id }));
  const lines = uniqBy(
    [...(saved ?? []), ...(view === 'all' ? kept.map(lineOfScan) : [])],
    ({ key }) => key,
  );

  async function remove(line: ShelfLine) {
    dispatch(scanDropped('scan' in line ? line.scan : line.coffee));
    if ('coffee' in line) await attempt(removeFromShelf({ coffeeId: line.coffee.id }));
  }

  return {
    lines: saved || lines.length > 0 ? orderBy(lines, ['touchedAt'], ['desc']) : undefined,
    remove,
    paging: {
      ...pagingOf(query),
      // The phone's own scans must not pass for the whole shelf.
      loadingMore: query.isFetchingNextPage || (query.isLoading && lines.length > 0),
      onRefresh: () =>
        Promise.all([query.refetch(), dispatch(resolveKeptScans({ unknownToo: true }))]),
    },
  };
}
