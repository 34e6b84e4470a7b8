import { SEEN_COFFEES_KEPT, type Coffee } from '@bahane/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit';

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

declare module '../runtime/context' {
  interface State {
    seenCoffees: SeenCoffees;
  }
}
