import type { BlockList } from '@bahane/domain';
import { createAction, createSelector } from '@reduxjs/toolkit';
import { liveQuery, type State } from '../runtime';

export const ownBlocks = liveQuery<BlockList | null>(
  'ownBlocks',
  (listener, { documents, memberId }) => documents.watch(`blockLists/${memberId}`, listener),
);

/** Whom the member has blocked. Lists leave them out without waiting for a refresh. */
export const selectBlockedIds = createSelector(
  [(state: State) => ownBlocks.select(state).data?.members],
  (members): ReadonlySet<string> => new Set(members?.map(({ id }) => id)),
);

export const memberBlocked = createAction<{ memberId: string }>('safety/memberBlocked');
