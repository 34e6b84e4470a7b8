import {
  CATALOGUE_PAGE_SIZE,
  catalogueOperations as operations,
  MAX_LISTED_SUGGESTIONS,
  type Coffee,
  type CoffeeSuggestion,
  type ShelfItem,
} from '@bahane/domain';
import {
  api,
  calling,
  liveQuery,
  running,
  selectMemberId,
  type DocumentQuery,
  type PageRequest,
  type UseCase,
} from '../runtime';
import { readCoffees } from './reading';

export interface ShelfEntry extends Pick<ShelfItem, 'liked' | 'touchedAt'> {
  coffee: Coffee;
}

interface ShelfPage {
  entries: ShelfEntry[];
  next: number | null;
}

export type ShelfView = 'all' | 'liked';

const readOwnItems =
  ({ where = [], ...rest }: Omit<DocumentQuery, 'path'>): UseCase<Promise<ShelfItem[]>> =>
  (_dispatch, getState, { documents }) =>
    documents.list({
      ...rest,
      path: 'shelfItems',
      where: [['memberId', '==', selectMemberId(getState())], ...where],
    });

const readShelfPage =
  (view: ShelfView, before: number): UseCase<Promise<ShelfPage>> =>
  async (dispatch) => {
    const items = await dispatch(
      readOwnItems({
        where: view === 'liked' ? [['liked', '==', true]] : [],
        orderBy: [['touchedAt', 'desc']],
        startAfter: [before],
        limit: CATALOGUE_PAGE_SIZE,
      }),
    );
    if (items.length === 0) return { entries: [], next: null };
    const ids = items.map(({ coffeeId }) => coffeeId);
    const coffees = await dispatch(
      readCoffees({ where: [['id', 'in', ids]], limit: ids.length }, 'opened'),
    );
    const entries = items.flatMap(({ coffeeId, liked, touchedAt }) =>
      coffees.filter(({ id }) => id === coffeeId).map((coffee) => ({ coffee, liked, touchedAt })),
    );
    return { entries, next: items[CATALOGUE_PAGE_SIZE - 1]?.touchedAt ?? null };
  };

const shelfQueries = api.enhanceEndpoints({ addTagTypes: ['Shelf', 'Like'] }).injectEndpoints({
  endpoints: (build) => ({
    shelf: build.infiniteQuery<ShelfPage, ShelfView, number>({
      ...running((page: PageRequest<ShelfView, number>, _ports, { dispatch }) =>
        dispatch(readShelfPage(page.queryArg, page.pageParam)),
      ),
      infiniteQueryOptions: {
        initialPageParam: Number.MAX_SAFE_INTEGER,
        getNextPageParam: ({ next }) => next,
      },
      providesTags: ['Shelf'],
    }),
    likesCoffee: build.query({
      ...running(async (coffeeId: string, _ports, { dispatch }) => {
        const [item] = await dispatch(
          readOwnItems({ where: [['coffeeId', '==', coffeeId]], limit: 1 }),
        );
        return item?.liked ?? false;
      }),
      providesTags: ['Like'],
    }),
  }),
});

export const shelfApi = shelfQueries.injectEndpoints({
  endpoints: (build) => ({
    recordScan: build.mutation({ ...calling(operations.recordScan), invalidatesTags: ['Shelf'] }),
    likeCoffee: build.mutation({
      ...calling(operations.likeCoffee),
      invalidatesTags: ['Shelf', 'Like'],
      async onQueryStarted({ coffeeId, liked }, { dispatch, queryFulfilled }) {
        const shownAtOnce = dispatch(
          shelfQueries.util.updateQueryData('likesCoffee', coffeeId, () => liked),
        );
        await queryFulfilled.catch(shownAtOnce.undo);
      },
    }),
    removeFromShelf: build.mutation({
      ...calling(operations.removeFromShelf),
      invalidatesTags: ['Shelf', 'Like'],
    }),
    suggestCoffee: build.mutation(calling(operations.suggestCoffee)),
  }),
});

export const ownSuggestions = liveQuery<CoffeeSuggestion[]>(
  'ownSuggestions',
  (listener, { documents, memberId }) =>
    documents.watchList(
      {
        path: 'suggestions',
        where: [['authorId', '==', memberId]],
        orderBy: [['createdAt', 'desc']],
        limit: MAX_LISTED_SUGGESTIONS,
      },
      listener,
    ),
);
