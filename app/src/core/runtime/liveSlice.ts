import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit/object/pick';
import type { Problem } from './problem';
import { reuseUnchanged } from './reuseUnchanged';

export interface LiveEntry<Data = unknown> {
  /** Undefined until the server has answered, in this run of the app or an earlier one. */
  data?: Data;
  receivedAt?: number;
  problem?: Problem;
}

export type LiveState = Record<string, LiveEntry>;

export const liveSlice = createSlice({
  name: 'live',
  initialState: (): LiveState => ({}),
  reducers: {
    received(state, { payload }: PayloadAction<{ key: string; data: unknown; at: number }>) {
      const data = reuseUnchanged(original(state)[payload.key]?.data, payload.data);
      state[payload.key] = { data, receivedAt: payload.at };
    },
    problemChanged(state, { payload }: PayloadAction<{ key: string; problem?: Problem }>) {
      (state[payload.key] ??= {}).problem = payload.problem;
    },
    keptOnly: (state, { payload: keys }: PayloadAction<string[]>) => pick(original(state), keys),
  },
});
