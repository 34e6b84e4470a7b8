import { historyOf, withNewestPage, withOlderPage, type ChatHistory } from '@bahane/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import { api, listen, running, type State, type Stop, type UseCase } from '../runtime';
import { newestMessages } from './live';
import { outboxSlice } from './outbox';

/** Null until the chat's first page comes. */
type Histories = Record<string, ChatHistory | null>;

/** Only open chats have one. Of the others, the device keeps the newest page. */
export const historiesSlice = createSlice({
  name: 'chatHistories',
  initialState: (): Histories => ({}),
  reducers: {
    changed: (histories, { payload }: PayloadAction<Histories>) => ({ ...histories, ...payload }),
    closed: (histories, { payload }: PayloadAction<string>) => omit(histories, [payload]),
  },
});

const { changed, closed } = historiesSlice.actions;
const { removed } = outboxSlice.actions;

const selectNewestPage = (state: State, matchId: string) =>
  newestMessages.select(state, matchId).data;

export const selectHistory = createSelector(
  [(state: State, matchId: string) => state.chatHistories[matchId], selectNewestPage],
  (history, page) => history ?? (page && historyOf(page)),
);

const takeNewestPage =
  (matchId: string): UseCase =>
  (dispatch, getState) => {
    const page = selectNewestPage(getState(), matchId);
    const known = selectHistory(getState(), matchId);
    dispatch(changed({ [matchId]: page && known ? withNewestPage(known, page) : null }));
    dispatch(removed((page ?? []).map(({ id }) => id)));
  };

/** Listens to a chat until stopped. */
export const followChat =
  (matchId: string): UseCase<Stop> =>
  (dispatch, getState) => {
    // What went out while the chat was closed may no longer be on the newest page.
    const delivered = getState().outbox.filter(
      (entry) => entry.matchId === matchId && entry.status === 'sent',
    );
    dispatch(removed(delivered.map(({ id }) => id)));
    dispatch(takeNewestPage(matchId));
    const stopWatching = dispatch(newestMessages.watch(matchId));
    return () => {
      stopWatching();
      dispatch(closed(matchId));
    };
  };

const openChatsWithNews = (now: State, before: State) =>
  Object.keys(now.chatHistories).filter(
    (id) => selectNewestPage(now, id) !== selectNewestPage(before, id),
  );

export const growHistories = listen({
  predicate: (_, now, before) => openChatsWithNews(now, before).length > 0,
  effect(_, listener) {
    const matchIds = openChatsWithNews(listener.getState(), listener.getOriginalState());
    for (const matchId of matchIds) listener.dispatch(takeNewestPage(matchId));
  },
});

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    loadOlderMessages: build.mutation(
      running(async (matchId: string, { messages }, { dispatch, getState }) => {
        const oldest = getState().chatHistories[matchId]?.messages.at(-1);
        if (!oldest) return;
        const page = await messages.pageBefore(matchId, oldest);
        const known = getState().chatHistories[matchId];
        if (known) dispatch(changed({ [matchId]: withOlderPage(known, oldest.id, page) }));
      }),
    ),
  }),
});

declare module '../runtime/context' {
  interface State {
    chatHistories: Histories;
  }
}
