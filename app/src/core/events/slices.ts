import {
  NO_EVENT_FILTER,
  type EventFilter,
  type eventsOperations,
  type InputOf,
} from '@bahane/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Creation = Omit<InputOf<typeof eventsOperations.createEvent>, 'clientId'>;
export type EventDraft = Omit<Creation, 'place'> & Partial<Pick<Creation, 'place'>>;

interface DraftState {
  draft: EventDraft | null;
}

declare module '../runtime/context' {
  interface State {
    eventFilter: EventFilter;
    eventDraft: DraftState;
  }
}

export const eventFilterSlice = createSlice({
  name: 'eventFilter',
  initialState: NO_EVENT_FILTER,
  reducers: {
    eventFilterChanged: (filter, { payload }: PayloadAction<Partial<EventFilter>>) => ({
      ...filter,
      ...payload,
    }),
  },
});

/** The event that the member began and has not published. It survives a restart. */
export const eventDraftSlice = createSlice({
  name: 'eventDraft',
  initialState: (): DraftState => ({ draft: null }),
  reducers: {
    eventDraftChanged: (_, { payload }: PayloadAction<EventDraft | null>) => ({ draft: payload }),
  },
  selectors: { selectEventDraft: ({ draft }) => draft },
});

export const { eventFilterChanged } = eventFilterSlice.actions;
export const selectEventFilter = eventFilterSlice.selectSlice;
export const { eventDraftChanged } = eventDraftSlice.actions;
export const { selectEventDraft } = eventDraftSlice.selectors;
