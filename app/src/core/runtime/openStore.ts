import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api, apiRestored } from './api';
import type { CoreContext, State, UseCase } from './context';
import { deviceCache } from './deviceCache';
import { keepLastingReplies } from './lastingReplies';
import { reopenFailedListeners } from './liveQuery';
import { liveSlice } from './liveSlice';
import type { Ports, Stop } from './ports';
import { refreshReplies } from './replies';
import { cameToFront, reconnected, sessionSlice } from './session';

const { changed } = sessionSlice.actions;
const { onFocus } = api.internalActions;

const followDevice: UseCase<Stop[]> = (dispatch, getState, { device }) => {
  const follow = (flag: 'isOnline' | 'isInFront', onReturn: () => void) => (value: boolean) => {
    if (getState().session[flag] === value) return;
    dispatch(changed({ [flag]: value }));
    if (!value) return;
    dispatch(reopenFailedListeners);
    onReturn();
  };
  const onConnection = follow('isOnline', () => {
    // First, so that it does not repeat the requests that the news sets off.
    dispatch(refreshReplies);
    dispatch(reconnected());
  });
  const onForeground = follow('isInFront', () => {
    dispatch(cameToFront());
    dispatch(onFocus());
  });
  return [device.watchConnection(onConnection), device.watchForeground(onForeground)];
};

/**
 * Opens the store of one account, or of nobody. Signing in or out opens another, so no state
 * carries over, and a late reply lands in a store that nobody reads or saves any more.
 */
export function openStore(contexts: CoreContext[], ports: Ports, memberId: string | null) {
  const savedSlices = [api, liveSlice, ...contexts.flatMap((context) => context.savedSlices ?? [])];
  const slices = [...savedSlices, ...contexts.flatMap((context) => context.slices ?? [])];
  const savedNames = memberId ? savedSlices.map(({ reducerPath }) => reducerPath) : [];
  if (!memberId) ports.storage.clear();

  const cache = deviceCache(ports.storage, memberId ?? '', savedNames);
  const { api: savedReplies, ...preloadedState } = cache.restore();
  const listeners = createListenerMiddleware({ extra: ports });
  const reducer: Reducer<State, UnknownAction, Partial<State>> = combineSlices(
    sessionSlice,
    ...slices,
  );
  const store = configureStore({
    reducer,
    preloadedState,
    middleware: (defaults) =>
      // Both checks walk the whole cache on every action.
      defaults({ thunk: { extraArgument: ports }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(keepLastingReplies, api.middleware),
  });
  if (savedReplies) store.dispatch(apiRestored(savedReplies));
  if (memberId) store.dispatch(changed({ memberId }));

  let lastSaved = store.getState();
  const stopSaving = store.subscribe(() => {
    const state = store.getState();
    cache.saveChanges(lastSaved, state);
    lastSaved = state;
    // In the background the system may end the app without notice.
    if (!state.session.isInFront) cache.flush();
  });

  const starts = memberId ? contexts.flatMap(({ start }) => start ?? []) : [];
  const stops = [followDevice, ...starts].flatMap((start) => store.dispatch(start));

  return {
    store,
    close() {
      stopSaving();
      cache.flush();
      listeners.clearListeners();
      for (const stop of stops) stop();
    },
  };
}
