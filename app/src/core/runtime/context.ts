import {
  addListener,
  type Reducer,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiState } from './api';
import type { LiveState } from './liveSlice';
import type { Ports, Stop } from './ports';
import type { SessionState } from './session';

/** The store's state. Each context adds its slices to this interface. */
export interface State {
  session: SessionState;
  live: LiveState;
  api: ApiState;
}

export type Dispatch = ThunkDispatch<State, Ports, UnknownAction>;
export type UseCase<Result = void> = ThunkAction<Result, State, Ports, UnknownAction>;

/** `dispatch(listen({ actionCreator, effect }))` reacts to an action until the session ends. */
export const listen = addListener.withTypes<State, Dispatch, Ports>();

export type SliceOfState = {
  [Name in keyof State]: { reducerPath: Name; reducer: Reducer<State[Name]> };
}[keyof State];

/** All that one context adds to the store, beside the endpoints that it injects. */
export interface CoreContext {
  slices?: SliceOfState[];
  /** Slices that are kept on the device until the member signs out. */
  savedSlices?: SliceOfState[];
  /** Runs when a signed-in session opens. What it returns is stopped when the session ends. */
  start?: UseCase<Stop[]>;
}
