import type { NoticeKind } from '@bahane/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The kinds for which the member has answered "Not now" on this phone. */
export const declinedPromptsSlice = createSlice({
  name: 'declinedPrompts',
  initialState: (): NoticeKind[] => [],
  reducers: {
    promptDeclined: (kinds, { payload }: PayloadAction<NoticeKind>) => [...kinds, payload],
  },
  selectors: { selectIsPromptDeclined: (kinds, kind: NoticeKind) => kinds.includes(kind) },
});

export const { promptDeclined } = declinedPromptsSlice.actions;
export const { selectIsPromptDeclined } = declinedPromptsSlice.selectors;

declare module '../runtime/context' {
  interface State {
    declinedPrompts: NoticeKind[];
  }
}
