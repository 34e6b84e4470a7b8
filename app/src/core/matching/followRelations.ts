import { listen, type State, type UseCase } from '../runtime';
import { memberBlocked, safetyApi } from '../safety';
import { refreshDeck } from './dealingSlice';
import { deckSlice } from './deckSlice';
import { matchingApi, RELATION_TAG } from './endpoints';
import { newestMatches, receivedInvites } from './live';

const selectMatches = (state: State) => newestMatches.select(state).data?.rows;
const selectInvites = (state: State) => receivedInvites.select(state).data;

const dropMatchedCards: UseCase = (dispatch, getState) => {
  const matchedIds = selectMatches(getState())?.flatMap(({ memberIds }) => memberIds);
  for (const { id } of getState().deck.cards) {
    if (matchedIds?.includes(id)) dispatch(deckSlice.actions.removed(id));
  }
};

/** Keeps the deck and any open card in step with blocks, invites and matches. */
export const followRelations: UseCase = (dispatch) => {
  dispatch(
    listen({
      actionCreator: memberBlocked,
      effect: ({ payload }) => void dispatch(deckSlice.actions.removed(payload.memberId)),
    }),
  );
  dispatch(
    listen({
      matcher: safetyApi.endpoints.unblockMember.matchFulfilled,
      effect: () => void dispatch(refreshDeck()),
    }),
  );
  dispatch(
    listen({
      predicate: (_, now, before) =>
        selectMatches(now) !== selectMatches(before) ||
        selectInvites(now) !== selectInvites(before),
      effect: () => {
        dispatch(dropMatchedCards);
        dispatch(matchingApi.util.invalidateTags([RELATION_TAG]));
      },
    }),
  );
};
