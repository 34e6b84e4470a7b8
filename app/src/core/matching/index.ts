import type { CoreContext } from '../runtime';
import { dealingSlice } from './dealingSlice';
import { deckSlice } from './deckSlice';
import { followRelations } from './followRelations';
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
    dispatch(followRelations);
    return [receivedInvites, newestMatches, ownUsage].map((query) => dispatch(query.watch()));
  },
};
