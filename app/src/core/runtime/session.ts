import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** Empty while nobody is signed in. A store serves one account for its whole life. */
  memberId: string;
  isOnline: boolean;
  isInFront: boolean;
}

const initialState: SessionState = { memberId: '', isOnline: true, isInFront: true };

export const cameToFront = createAction('session/cameToFront');
export const reconnected = createAction('session/reconnected');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectMemberId: (state) => state.memberId,
    selectIsOnline: (state) => state.isOnline,
    selectIsInFront: (state) => state.isInFront,
  },
});

export const { selectMemberId, selectIsOnline, selectIsInFront } = sessionSlice.selectors;
