import {
  FREE_HAND_SIZE,
  NO_DECK_FILTERS,
  type Deal,
  type DeckEnd,
  type DeckFilters,
  type MemberCard,
} from '@bahane/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { omitBy } from 'es-toolkit/object/omitBy';
import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { api } from '../runtime';

/** True for a skip and false for one that was undone, by member. */
type SkipOutbox = Partial<Record<string, boolean>>;

export interface DeckState {
  /** The top card first. */
  cards: MemberCard[];
  filters: DeckFilters;
  /** What the cards were dealt for. When either has changed, they are dealt again. */
  dealtFor: { day: string; basis: string } | null;
  reserve: Deal['reserve'];
  end: DeckEnd | null;
  lastSkipped: MemberCard | null;
  unsavedSkips: SkipOutbox;
}

const initialState: DeckState = {
  cards: [],
  filters: NO_DECK_FILTERS,
  dealtFor: null,
  reserve: null,
  end: null,
  lastSkipped: null,
  unsavedSkips: {},
};

type Arrival = Deal & Pick<DeckState, 'dealtFor'> & { replaces: boolean };

/** Cards that leave the hand unswiped are paid for, and the server will deal them again. */
function keepAtMost(deck: DeckState, size: number) {
  const returned = deck.cards.splice(size).length;
  if (returned > 0) deck.end = null;
  if (deck.reserve !== null) deck.reserve += returned;
}

function returnHand(deck: DeckState) {
  keepAtMost(deck, 0);
  Object.assign(deck, { end: null, lastSkipped: null });
}

function hold(deck: DeckState, cards: MemberCard[]) {
  deck.cards = uniqBy(cards, ({ id }) => id);
  if (deck.reserve !== null) keepAtMost(deck, FREE_HAND_SIZE);
}

export const deckSlice = createSlice({
  name: 'deck',
  initialState,
  reducers: {
    dealt(deck, { payload: { cards, reserve, end, dealtFor, replaces } }: PayloadAction<Arrival>) {
      // A mere refresh must not swap the card that the member is about to invite.
      const topId = deck.dealtFor?.basis === dealtFor?.basis && deck.cards[0]?.id;
      const [top, rest] = partition(cards, ({ id }) => id === topId);
      Object.assign(deck, { reserve, end, dealtFor });
      hold(deck, [...(replaces ? top : deck.cards), ...rest]);
    },
    skipped(deck, { payload: memberId }: PayloadAction<string>) {
      deck.lastSkipped = deck.cards.find(({ id }) => id === memberId) ?? deck.lastSkipped;
      deck.cards = deck.cards.filter(({ id }) => id !== memberId);
      deck.unsavedSkips[memberId] = true;
    },
    skipUndone(deck) {
      if (!deck.lastSkipped) return;
      deck.unsavedSkips[deck.lastSkipped.id] = false;
      hold(deck, [deck.lastSkipped, ...deck.cards]);
      deck.lastSkipped = null;
    },
    skipsSaved(deck, { payload: saved }: PayloadAction<SkipOutbox>) {
      deck.unsavedSkips = omitBy(
        deck.unsavedSkips,
        (isSkip, memberId) => saved[memberId] === isSkip,
      );
    },
    removed(deck, { payload: memberId }: PayloadAction<string>) {
      deck.cards = deck.cards.filter(({ id }) => id !== memberId);
      if (deck.lastSkipped?.id === memberId) deck.lastSkipped = null;
    },
    putBack(deck, { payload: card }: PayloadAction<MemberCard>) {
      hold(deck, [card, ...deck.cards]);
    },
    chargedElsewhere(deck) {
      if (deck.reserve) deck.reserve--;
    },
    filtersChosen(deck, { payload: filters }: PayloadAction<DeckFilters>) {
      if (isEqual(deck.filters, filters)) return;
      returnHand(deck);
      deck.filters = filters;
    },
  },
  extraReducers: (builder) => builder.addCase(api.util.resetApiState, returnHand),
});

export const {
  skipped: skipCard,
  skipUndone: undoSkip,
  filtersChosen: setDeckFilters,
} = deckSlice.actions;

declare module '../runtime/context' {
  interface State {
    deck: DeckState;
  }
}
