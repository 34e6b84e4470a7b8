import { unreadIn } from '@bahane/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { selectOwnProfile } from '../account';
import { selectIsOnline, selectMemberId, triage, type UseCase } from '../runtime';
import { selectDigests } from './inbox';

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
    const stored = selectDigests(state).find(({ id }) => id === matchId);
    if (readUpTo <= (stored?.readUpTo ?? 0) || !selectIsOnline(state)) return;
    const hasUnread = unreadIn({ ...stored, readUpTo }).length > 0;
    const isPrivate = selectOwnProfile(state)?.hidesSeen ?? false;
    messages
      .markRead(selectMemberId(state), matchId, { readUpTo, hasUnread, isPrivate })
      .catch((error: unknown) => triage(error, crashes));
  };

/** Sends the marks that the server missed. */
export const sendReadMarks: UseCase = (dispatch, getState) => {
  for (const { id } of selectDigests(getState())) {
    dispatch(markRead(id, getState().readMarks[id] ?? 0));
  }
};

declare module '../runtime/context' {
  interface State {
    readMarks: ReadMarks;
  }
}
