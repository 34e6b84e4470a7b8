import { freeInvitesLeft, freeProfilesLeft, istanbulDay, tierOf, usageToday } from '@bahane/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { ownEntitlement } from '../membership';
import { selectIsOnline, selectMemberId, type Problem, type State } from '../runtime';
import { ownUsage } from './live';

const OFFLINE: Problem = { kind: 'failure', code: 'offline' };

/** False while the tier is not known. */
export function selectIsLimited(state: State, now: number): boolean {
  const { data } = ownEntitlement.select(state);
  return data !== undefined && tierOf(data, now) === 'free';
}

const selectProblem = (state: State) => (selectIsOnline(state) ? state.dealing.problem : OFFLINE);

/** With no cards, `end` says why, or else `problem` does; with neither, cards are on their way. */
export const selectDeck = createSelector(
  [(state: State) => state.deck, selectProblem],
  (deck, problem) => ({
    cards: deck.cards,
    filters: deck.filters,
    end: deck.end,
    problem,
    canUndo: deck.lastSkipped !== null,
  }),
);

const selectUsage = (state: State, now: number) =>
  usageToday(ownUsage.select(state).data, selectMemberId(state), now);

/** The deal's own count comes with its cards, so the counter never jumps while the two travel. */
function selectProfilesLeft(state: State, now: number) {
  const { cards, dealtFor, reserve } = state.deck;
  // A screen's time lags the clock, so after midnight the cards can be a day ahead of it.
  const isCurrent = reserve !== null && dealtFor !== null && dealtFor.day >= istanbulDay(now);
  return isCurrent ? reserve + cards.length : freeProfilesLeft(selectUsage(state, now));
}

/** What a Free member has left today. Null for the others. */
export const selectAllowance = createSelector(
  [
    selectIsLimited,
    (state: State, now: number) => freeInvitesLeft(selectUsage(state, now)),
    selectProfilesLeft,
  ],
  (isLimited, invitesLeft, profilesLeft) => (isLimited ? { invitesLeft, profilesLeft } : null),
  { argsMemoize: lruMemoize },
);
