import type { Middleware } from '@reduxjs/toolkit';
import { api, type ApiState } from './api';

/** A reply is kept for offline use, unless its endpoint sets a `keepUnusedDataFor` of its own. */
export function isLasting(query: ApiState['queries'][string]): boolean {
  if (!query?.fulfilledTimeStamp) return false;
  let lifetime: number | undefined;
  const readLifetime = (definition?: { keepUnusedDataFor?: number }) => {
    lifetime = definition?.keepUnusedDataFor;
  };
  api.enhanceEndpoints({ endpoints: { [query.endpointName]: readLifetime } });
  return lifetime === undefined;
}

/**
 * RTK Query drops a stale reply that no screen is showing. Ours stay: the next screen to need one
 * refreshes it anyway, and may be offline by then.
 */
export const keepLastingReplies: Middleware<object, { api: ApiState }> =
  (store) => (next) => (action) => {
    const isKept =
      api.internalActions.removeQueryResult.match(action) &&
      isLasting(store.getState().api.queries[action.payload.queryCacheKey]);
    return isKept ? action : next(action);
  };
