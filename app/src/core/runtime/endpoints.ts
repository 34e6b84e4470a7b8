import type { InputOf, Operation, OutputOf } from '@bahane/domain';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { Dispatch, State } from './context';
import type { Ports } from './ports';
import { Failure, triage, type Problem } from './problem';

interface Store {
  dispatch: Dispatch;
  getState: () => State;
}

/** The argument of an infinite query's body. */
export interface PageRequest<Arg, Param> {
  queryArg: Arg;
  pageParam: Param;
}

/** The paging of an infinite query whose reply names its next page. */
export const byCursor = {
  initialPageParam: null,
  getNextPageParam: <Next>({ next }: { next: Next }) => next,
};

/** The body of an endpoint that does its own work over the ports. Offline, it fails at once. */
export function running<Result, Arg = void>(
  work: (arg: Arg, ports: Ports, store: Store) => Promise<Result>,
) {
  return {
    async queryFn(arg: Arg, api: BaseQueryApi): Promise<{ data: Result } | { error: Problem }> {
      // RTK Query cannot know the types of the store that it will be part of.
      const { extra: ports, ...store } = api as Store & { extra: Ports };
      try {
        if (!store.getState().session.isOnline) throw new Failure('offline');
        // It also takes an undefined result for a mistake.
        return { data: ((await work(arg, ports, store)) ?? null) as Result };
      } catch (error) {
        return { error: triage(error, ports.crashes) };
      }
    },
  };
}

/** The body of an endpoint that is one call of an operation. */
export function calling<Op extends Operation>(operation: Op) {
  return running<OutputOf<Op>, InputOf<Op>>((input, { server }) => server.call(operation, input));
}
