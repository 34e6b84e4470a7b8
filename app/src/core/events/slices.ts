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
  /** A publication that has had no answer, and so may have got through. */
  unanswered: { clientId: string; title: string; startsAt: number } | null;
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
  selectors: { selectEventFilter: (filter) => filter },
});

/** The event that the member began and has not published. It survives a restart. */
export const eventDraftSlice = createSlice({
  name: 'eventDraft',
  initialState: (): DraftState => ({ draft: null, unanswered: null }),
  reducers: {
    eventDraftChanged: (state, { payload }: PayloadAction<EventDraft | null>) => ({
      ...state,
      draft: payload,
    }),
    unansweredChanged: (state, { payload }: PayloadAction<DraftState['unanswered']>) => ({
      ...state,
      unanswered: payload,
    }),
  },
  selectors: { selectEventDraft: ({ draft }) => draft },
});

export const { eventFilterChanged } = eventFilterSlice.actions;
export const { selectEventFilter } = eventFilterSlice.selectors;
export const { eventDraftChanged } = eventDraftSlice.actions;
export const { selectEventDraft } = eventDraftSlice.selectors;
