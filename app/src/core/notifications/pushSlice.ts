import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushRegistration } from './ports';

interface PushState {
  /** Null until the phone has said. */
  permission: PushRegistration['permission'] | null;
  /** The token that the server was given in this run of the app. */
  token: string | null;
  /** The screen in view whose own pushes would only repeat what it shows. */
  silencedPath: string | null;
}

const initialState: PushState = { permission: null, token: null, silencedPath: null };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<PushState>>) => ({ ...state, ...payload }),
  },
  selectors: { selectPushPermission: ({ permission }) => permission },
});

export const { selectPushPermission } = pushSlice.selectors;

declare module '../runtime/context' {
  interface State {
    push: PushState;
  }
}
