import { useEffect } from 'react';
import { reopenFailedListeners, type LiveQuery, type Problem } from '../../core/runtime';
import { useAppDispatch, useAppSelector, useIsOnline } from './store';

const OFFLINE: Problem = { kind: 'failure', code: 'offline' };

/** Listens while mounted. The result has the shape of an RTK Query hook's. */
export function useLive<Data, Arg = void>(
  query: LiveQuery<Data, Arg>,
  ...args: [Arg] extends [string] ? [Arg] : []
) {
  const arg = args[0] as Arg;
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { data, problem } = useAppSelector((state) => query.select(state, arg));
  useEffect(() => dispatch(query.watch(arg)), [dispatch, query, arg]);

  const error = problem ?? (data === undefined && !isOnline ? OFFLINE : undefined);
  return {
    data,
    error,
    isError: error !== undefined,
    isLoading: data === undefined && !error,
    refetch: () => dispatch(reopenFailedListeners),
  };
}
