import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { without } from 'es-toolkit/array/without';
import { api, cameToFront, reconnected, type Problem } from '../runtime';
import { deckSlice } from './deckSlice';

/** The deck's traffic with the server. Unlike the cards, it does not outlive this run of the app. */
export interface DealingState {
  isBusy: boolean;
  /** The cards in hand may be out of date. */
  isStale: boolean;
  problem: Problem | null;
  cursor: string[];
  inviting: string[];
  /** Cards that have left the hand since the last request, whose reply may still hold them. */
  gone: string[];
}

const initialState: DealingState = {
  isBusy: false,
  isStale: true,
  problem: null,
  cursor: [],
  inviting: [],
  gone: [],
};

const { dealt, skipped, skipUndone, removed, filtersChosen } = deckSlice.actions;

function distrustCards(dealing: DealingState) {
  dealing.isStale = true;
  dealing.problem = null;
}

export const dealingSlice = createSlice({
  name: 'dealing',
  initialState,
  reducers: {
    refreshWanted: distrustCards,
    began: (dealing) => ({ ...dealing, isBusy: true, isStale: false, problem: null, gone: [] }),
    ended(dealing) {
      dealing.isBusy = false;
    },
    failed: (dealing, { payload: problem }: PayloadAction<Problem>) => ({
      ...dealing,
      isBusy: false,
      isStale: true,
      problem,
    }),
    inviteBegan(dealing, { payload: memberId }: PayloadAction<string>) {
      dealing.inviting.push(memberId);
    },
    inviteEnded(dealing, { payload: memberId }: PayloadAction<string>) {
      dealing.inviting = without(dealing.inviting, memberId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(dealt, (dealing, { payload }) => {
        dealing.cursor = payload.cursor;
      })
      .addCase(api.util.resetApiState, distrustCards)
      .addMatcher(isAnyOf(skipped, removed), (dealing, { payload: memberId }) => {
        dealing.gone.push(memberId);
      })
      .addMatcher(isAnyOf(skipped, skipUndone, removed), (dealing) => {
        dealing.problem = null;
      })
      .addMatcher(isAnyOf(cameToFront, reconnected, filtersChosen), distrustCards),
});

/** Deals the hand again, which is also the way to retry after a failure. */
export const refreshDeck = dealingSlice.actions.refreshWanted;

declare module '../runtime/context' {
  interface State {
    dealing: DealingState;
  }
}
