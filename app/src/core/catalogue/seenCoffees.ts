import {
  closestMatches,
  namedMatchesFirst,
  parseBarcode,
  queryTermsOf,
  searchedTextsOf,
  SEEN_COFFEES_KEPT,
  type Coffee,
} from '@bahane/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

/** Two lists, newest first, so that browsing never pushes out a coffee that was opened. */
type SeenCoffees = Record<'opened' | 'listed', Coffee[]>;
export type SeenAs = keyof SeenCoffees;

/** The coffee of a code's likeliest reading that has one. */
export function coffeeWithCode(coffees: Coffee[], gtins: string[]): Coffee | undefined {
  return gtins.flatMap((gtin) => coffees.filter((coffee) => coffee.gtins.includes(gtin)))[0];
}

export const seenCoffeesSlice = createSlice({
  name: 'seenCoffees',
  initialState: (): SeenCoffees => ({ opened: [], listed: [] }),
  reducers: {
    coffeesSeen(
      state,
      { payload: { coffees, as } }: PayloadAction<{ coffees: Coffee[]; as: SeenAs }>,
    ) {
      const latest = (kept: Coffee) => coffees.find(({ id }) => id === kept.id) ?? kept;
      state.opened = state.opened.map(latest);
      state.listed = state.listed.map(latest);
      state[as] = uniqBy([...coffees, ...state[as]], ({ id }) => id).slice(0, SEEN_COFFEES_KEPT);
    },
    coffeeGone(state, { payload: coffeeId }: PayloadAction<string>) {
      state.opened = state.opened.filter(({ id }) => id !== coffeeId);
      state.listed = state.listed.filter(({ id }) => id !== coffeeId);
    },
  },
  selectors: {
    selectSeenCoffee: ({ opened, listed }, coffeeId: string) =>
      [...opened, ...listed].find(({ id }) => id === coffeeId),
    selectSeenByCode: ({ opened, listed }, gtins: string[]) =>
      coffeeWithCode([...opened, ...listed], gtins),
  },
});

export const { coffeesSeen, coffeeGone } = seenCoffeesSlice.actions;
export const { selectSeenCoffee, selectSeenByCode } = seenCoffeesSlice.selectors;

/** The remembered coffees that a search finds: by its words, or by its code if it is one. */
export const selectSeenMatching = createSelector(
  [(state: { seenCoffees: SeenCoffees }) => state.seenCoffees, (_: unknown, text: string) => text],
  ({ opened, listed }, text) => {
    const seen = uniqBy([...opened, ...listed], ({ id }) => id);
    const code = parseBarcode(text);
    if (code.valid) return compact([coffeeWithCode(seen, code.gtins)]);
    const terms = queryTermsOf(text);
    return namedMatchesFirst(closestMatches(seen, searchedTextsOf, terms), terms);
  },
);

declare module '../runtime/context' {
  interface State {
    seenCoffees: SeenCoffees;
  }
}
