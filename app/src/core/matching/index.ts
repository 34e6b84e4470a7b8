import { listen, type CoreContext, type State, type UseCase } from '../runtime';
import { memberBlocked, safetyApi } from '../safety';
import { dealingSlice, refreshDeck } from './dealingSlice';
import { deckSlice } from './deckSlice';
import { newestMatches, ownUsage, receivedInvites } from './live';

export { refreshDeck } from './dealingSlice';
export { setDeckFilters, skipCard, undoSkip } from './deckSlice';
export { matchingApi } from './endpoints';
export {
  liveMatch,
  newcomerNotice,
  newestMatches,
  receivedInvites,
  selectWaitingInvites,
  sentInvites,
  unansweredInvites,
} from './live';
export { selectAllowance, selectDeck } from './selectors';
export { watchDeck } from './watchDeck';

const selectMatches = (state: State) => newestMatches.select(state).data?.rows;

const dropMatchedCards: UseCase = (dispatch, getState) => {
  const matchedIds = selectMatches(getState())?.flatMap(({ memberIds }) => memberIds);
  for (const { id } of getState().deck.cards) {
    if (matchedIds?.includes(id)) dispatch(deckSlice.actions.removed(id));
  }
};

export const matchingCore: CoreContext = {
  slices: [dealingSlice],
  savedSlices: [deckSlice],
  start(dispatch) {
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
        predicate: (_, now, before) => selectMatches(now) !== selectMatches(before),
        effect: () => dispatch(dropMatchedCards),
      }),
    );
    return [receivedInvites, newestMatches, ownUsage].map((query) => dispatch(query.watch()));
  },
};
