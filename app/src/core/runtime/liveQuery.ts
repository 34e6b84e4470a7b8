import type { State, UseCase } from './context';
import { liveSlice, type LiveEntry } from './liveSlice';
import type { Listener, Ports, Stop } from './ports';
import { triage } from './problem';

interface Subscription {
  watchers: number;
  stop: Stop;
  reopen(): void;
  limitTo(limit: number): void;
}

const subscriptionsByStore = new WeakMap<() => State, Map<string, Subscription>>();

function subscriptionsOf(getState: () => State) {
  const subscriptions = subscriptionsByStore.get(getState) ?? new Map<string, Subscription>();
  subscriptionsByStore.set(getState, subscriptions);
  return subscriptions;
}

const { received, problemChanged, keptOnly } = liveSlice.actions;
const NOTHING_YET = {};

export interface LiveQuery<Data, Arg> {
  select(state: Pick<State, 'live'>, arg: Arg): LiveEntry<Data>;
  /** Listens until stopped. Watchers of the same argument share one listener. */
  watch(arg: Arg): UseCase<Stop>;
  /** Stores an answer that came another way, such as the reply to a command. */
  put(data: Data, arg: Arg): UseCase;
  /** Opens a list again with this `limit`, which holds until its last watcher stops. */
  limitTo(limit: number, arg: Arg): UseCase;
}

/**
 * Server state that arrives by listener. It is not an RTK Query endpoint because there a listener
 * lives as long as its cache entry, and ours must close while their data stays for offline use.
 */
export function liveQuery<Data, Arg extends string | void = void>(
  name: string,
  open: (
    listener: Listener<Data>,
    ports: Ports & { memberId: string; limit?: number },
    arg: Arg,
  ) => Stop,
): LiveQuery<Data, Arg> {
  const keyOf = (arg: Arg) => `${name}(${typeof arg === 'string' ? arg : ''})`;
  const put =
    (data: Data, arg: Arg): UseCase =>
    (dispatch, _getState, { clock }) => {
      dispatch(received({ key: keyOf(arg), data, at: clock.now() }));
    };

  const subscribe =
    (arg: Arg): UseCase<Subscription> =>
    (dispatch, getState, ports) => {
      const listener: Listener<Data> = {
        next: (data) => dispatch(put(data, arg)),
        fail: (error) =>
          dispatch(problemChanged({ key: keyOf(arg), problem: triage(error, ports.crashes) })),
      };
      const { memberId } = getState().session;
      let limit: number | undefined;
      const start = () => open(listener, { ...ports, memberId, limit }, arg);
      return {
        watchers: 0,
        stop: start(),
        reopen() {
          this.stop();
          this.stop = start();
        },
        limitTo(wanted) {
          if (wanted === limit) return;
          limit = wanted;
          this.reopen();
        },
      };
    };

  return {
    put,
    select: (state, arg) => state.live[keyOf(arg)] ?? NOTHING_YET,
    limitTo: (limit, arg) => (_dispatch, getState) =>
      subscriptionsOf(getState).get(keyOf(arg))?.limitTo(limit),
    watch: (arg) => (dispatch, getState) => {
      const subscriptions = subscriptionsOf(getState);
      const subscription = subscriptions.get(keyOf(arg)) ?? dispatch(subscribe(arg));
      subscriptions.set(keyOf(arg), subscription);
      subscription.watchers++;
      return () => {
        if (--subscription.watchers > 0) return;
        subscription.stop();
        subscriptions.delete(keyOf(arg));
      };
    },
  };
}

/** Firestore gives up on a listener after an error, so a retry has to open a new one. */
export const reopenFailedListeners: UseCase = (dispatch, getState) => {
  for (const [key, subscription] of subscriptionsOf(getState)) {
    if (!getState().live[key]?.problem) continue;
    dispatch(problemChanged({ key }));
    subscription.reopen();
  }
};

export const forgetUnwatched: UseCase = (dispatch, getState) => {
  dispatch(keptOnly([...subscriptionsOf(getState).keys()]));
};
