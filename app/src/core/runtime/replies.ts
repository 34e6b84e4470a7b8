import { api } from './api';
import type { UseCase } from './context';
import { forgetUnwatched } from './liveQuery';

/** Asks again for every reply that a screen shows, after something that may have outdated them. */
export const refreshReplies: UseCase = (dispatch) => {
  // RTK Query passes over a request that is on its way, though it left before the change.
  for (const request of dispatch(api.util.getRunningQueriesThunk())) {
    void request.then(() => request.refetch());
  }
  dispatch(api.internalActions.onOnline());
};

/**
 * For after a crash. A screen that cannot draw its saved reply never gets to ask for a new one.
 * Drafts and unsent messages stay.
 */
export const forgetReplies: UseCase = (dispatch) => {
  dispatch(api.util.resetApiState());
  dispatch(forgetUnwatched);
};
