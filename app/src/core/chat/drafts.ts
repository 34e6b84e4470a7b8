import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';

type Drafts = Record<string, string>;
type Words = PayloadAction<{ matchId: string; text: string }>;

export const draftsSlice = createSlice({
  name: 'chatDrafts',
  initialState: (): Drafts => ({}),
  reducers: {
    draftChanged: (drafts, { payload: { matchId, text } }: Words) =>
      text ? { ...drafts, [matchId]: text } : omit(drafts, [matchId]),
    addedToDraft(drafts, { payload: { matchId, text } }: Words) {
      const draft = drafts[matchId] ?? '';
      if (!draft.includes(text)) drafts[matchId] = `${draft.trim()} ${text}`.trim();
    },
  },
  selectors: { selectDraft: (drafts, matchId: string) => drafts[matchId] ?? '' },
});

export const { addedToDraft, draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;

declare module '../runtime/context' {
  interface State {
    chatDrafts: Drafts;
  }
}
