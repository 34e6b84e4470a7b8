import { REPLY_FRESH_FOR, SECOND } from '@bahane/domain';
import { createAction } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type CombinedState } from '@reduxjs/toolkit/query/react';
import type { Problem } from './problem';

export type ApiState = CombinedState<Record<never, never>, string, 'api'>;

export const apiRestored = createAction<ApiState>('cache/apiRestored');

/** Server state. Screens paint from what it holds, however old, and then refresh. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Problem>(),
  endpoints: () => ({}),
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: REPLY_FRESH_FOR / SECOND,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action): ApiState | undefined =>
    apiRestored.match(action) ? action.payload : undefined,
});
