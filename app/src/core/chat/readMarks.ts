import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { selectIsOnline, selectMemberId, triage, type UseCase } from '../runtime';
import { ownDigests } from './live';

type ReadMarks = Record<string, number>;

/** This phone's own copy, which clears a badge at once and offline. */
export const readMarksSlice = createSlice({
  name: 'readMarks',
  initialState: (): ReadMarks => ({}),
  reducers: { moved: (marks, { payload }: PayloadAction<ReadMarks>) => ({ ...marks, ...payload }) },
});

export const markRead =
  (matchId: string, readUpTo: number): UseCase =>
  (dispatch, getState, { messages, crashes }) => {
    const state = getState();
    if (readUpTo > (state.readMarks[matchId] ?? 0))
      dispatch(readMarksSlice.actions.moved({ [matchId]: readUpTo }));
    const stored = ownDigests.select(state).data?.find(({ id }) => id === matchId)?.readUpTo ?? 0;
    if (readUpTo <= stored || !selectIsOnline(state)) return;
    messages
      .markRead(selectMemberId(state), matchId, readUpTo)
      .catch((error: unknown) => triage(error, crashes));
  };

/** Sends the marks that the server missed. */
export const sendReadMarks: UseCase = (dispatch, getState) => {
  for (const { id } of ownDigests.select(getState()).data ?? []) {
    dispatch(markRead(id, getState().readMarks[id] ?? 0));
  }
};

declare module '../runtime/context' {
  interface State {
    readMarks: ReadMarks;
  }
}
