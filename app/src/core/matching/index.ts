import { listen, type CoreContext } from '../runtime';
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
    return [receivedInvites, newestMatches, ownUsage].map((query) => dispatch(query.watch()));
  },
};
