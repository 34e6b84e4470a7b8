import {
  DECK_REFILL_AT,
  FREE_REFILL_AT,
  freshMood,
  istanbulDay,
  matchingOperations,
  MAX_SWIPES_PER_CALL,
  MINUTE,
  SKIPS_PER_SAVE,
  usesPremiumFilters,
  withoutPremiumFilters,
} from '@bahane/domain';
import { removeListener } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { pick } from 'es-toolkit/object/pick';
import { selectIsMember, selectOwnProfile } from '../account';
import { ownEntitlement } from '../membership';
import { Failure, listen, triage, type State, type Stop, type UseCase } from '../runtime';
import { dealingSlice } from './dealingSlice';
import { deckSlice } from './deckSlice';
import { selectIsLimited } from './selectors';

/** All that the cards' order, scores and distances depend on. */
function selectOccasion(state: State, now: number) {
  const profile = selectOwnProfile(state);
  const own = profile && [
    pick(profile, ['methods', 'tasteNotes', 'cityId', 'paused']),
    freshMood(profile, now),
    profile.cell?.lat,
    profile.cell?.lng,
  ];
  return {
    day: istanbulDay(now),
    basis: JSON.stringify([own, state.deck.filters, selectIsLimited(state, now)]),
  };
}

function selectNeed(state: State, now: number): 'hand' | 'more' | null {
  const { cards, dealtFor, end, reserve } = state.deck;
  if (state.dealing.isStale || !isEqual(dealtFor, selectOccasion(state, now))) return 'hand';
  const isLow = cards.length <= (reserve === null ? DECK_REFILL_AT : FREE_REFILL_AT);
  return isLow && !end ? 'more' : null;
}

/** Until then, each request for cards names them. */
const selectSkipsAreDue = ({ deck, session }: State) =>
  Object.keys(deck.unsavedSkips).length >= (session.isInFront ? SKIPS_PER_SAVE : 1);

const idsMarked = (outbox: State['deck']['unsavedSkips'], isSkip: boolean) =>
  Object.keys(outbox).filter((memberId) => outbox[memberId] === isSkip);

const saveSkips: UseCase<Promise<void>> = async (dispatch, getState, { server }) => {
  const due = Object.entries(getState().deck.unsavedSkips).slice(0, MAX_SWIPES_PER_CALL);
  if (due.length === 0) return;
  const batch = Object.fromEntries(due);
  await server.call(matchingOperations.saveSkips, {
    skipped: idsMarked(batch, true),
    undone: idsMarked(batch, false),
  });
  dispatch(deckSlice.actions.skipsSaved(batch));
};

const deal =
  ({ replaces }: { replaces: boolean }): UseCase<Promise<void>> =>
  async (dispatch, getState, { server, clock }) => {
    const { deck, dealing } = getState();
    const dealtFor = selectOccasion(getState(), clock.now());
    const reply = await server.call(matchingOperations.dealCards, {
      filters: deck.filters,
      swiped: [...dealing.inviting, ...idsMarked(deck.unsavedSkips, true)].slice(
        0,
        MAX_SWIPES_PER_CALL,
      ),
      ...(!replaces && { holding: deck.cards.map(({ id }) => id), cursor: dealing.cursor }),
    });
    if (!isEqual(dealtFor, selectOccasion(getState(), clock.now()))) return;
    // Asking again at once would get the same answer, for ever.
    if (!reply.end && reply.cards.length + reply.cursor.length === 0)
      throw new Failure('unavailable');

    const {
      deck: { cards: held },
      dealing: { gone },
    } = getState();
    const cards = reply.cards.filter(
      ({ id }) => !gone.includes(id) || held.some((card) => card.id === id),
    );
    dispatch(deckSlice.actions.dealt({ ...reply, cards, dealtFor, replaces }));
  };

/** One round of whatever is due. Its end is an action, which starts the next round if one is due. */
const syncDeck: UseCase<Promise<void>> = async (dispatch, getState, { clock, crashes }) => {
  const state = getState();
  const entitlement = ownEntitlement.select(state);
  const isTierComing = entitlement.data === undefined && !entitlement.problem;
  if (state.dealing.isBusy || !state.session.isOnline || !selectIsMember(state) || isTierComing)
    return;
  const need = selectNeed(state, clock.now());
  const skipsAreDue = selectSkipsAreDue(state);
  if (!need && !skipsAreDue) return;

  dispatch(dealingSlice.actions.began());
  try {
    if (need === 'hand') {
      dispatch(dropLockedFilters);
      await dispatch(saveSkips);
      await dispatch(deal({ replaces: true }));
    } else {
      await Promise.all([
        skipsAreDue && dispatch(saveSkips),
        need && dispatch(deal({ replaces: false })),
      ]);
    }
    dispatch(dealingSlice.actions.ended());
  } catch (error) {
    dispatch(dealingSlice.actions.failed(triage(error, crashes)));
  }
};

const dropLockedFilters: UseCase = (dispatch, getState, { clock }) => {
  const { filters } = getState().deck;
  if (selectIsLimited(getState(), clock.now()) && usesPremiumFilters(filters)) {
    dispatch(deckSlice.actions.filtersChosen(withoutPremiumFilters(filters)));
  }
};

/** Until stopped, keeps cards waiting behind the top one, so that no swipe waits on the network. */
export const watchDeck: UseCase<Stop> = (dispatch, getState) => {
  const sync = () => void dispatch(syncDeck);
  const afterEachAction = { predicate: () => !getState().dealing.problem, effect: sync };
  dispatch(listen(afterEachAction));
  // Midnight, a mood's end and a lapsed tier come with no action. It also retries a failure.
  const ticker = setInterval(() => {
    if (getState().session.isInFront) sync();
  }, MINUTE);
  sync();
  return () => {
    dispatch(removeListener(afterEachAction));
    clearInterval(ticker);
  };
};
