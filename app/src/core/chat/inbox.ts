import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { liveMatch, newestMatches } from '../matching';
import { listen, type State, type Stop, type UseCase } from '../runtime';
import { latestDigests, unreadDigests } from './live';

const UNLESS_EQUAL = {
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isEqual },
};

const idOf = ({ id }: { id: string }) => id;
export const selectLatestDigests = (state: State) => latestDigests.select(state).data;
const selectNewestMatches = (state: State) => newestMatches.select(state).data;

/** What the heads of the two lists leave out. For a member with few chats, nothing. */
const selectMissing = createSelector(
  [selectLatestDigests, selectNewestMatches],
  (digests, matches) => ({
    unread: digests?.hasMore,
    matchIds: matches?.hasMore
      ? differenceBy(digests?.rows ?? [], matches.rows, idOf).map(idOf)
      : [],
  }),
  UNLESS_EQUAL,
);

/** Those of the latest conversations, and of every older one that is unread. */
export const selectDigests = createSelector(
  [selectLatestDigests, (state: State) => unreadDigests.select(state).data],
  (latest, unread = []) => unionBy(latest?.rows ?? [], latest?.hasMore ? unread : [], idOf),
);

/** The newest matches, and the older ones of the latest conversations. */
export const selectMatches = createSelector(
  [selectNewestMatches, selectMissing, (state: State) => state.live],
  (newest, { matchIds }, live) =>
    newest?.rows.concat(matchIds.flatMap((id) => liveMatch.select({ live }, id).data ?? [])),
  UNLESS_EQUAL,
);

export const watchInbox: UseCase<Stop> = (dispatch, getState) => {
  let stops: Stop[] = [];
  function replaceWatches(watches: UseCase<Stop>[]) {
    // Opened before the old ones stop, so a listener that is still needed stays as it is.
    const old = stops;
    stops = watches.map((watch) => dispatch(watch));
    for (const stop of old) stop();
  }
  function follow() {
    const { unread, matchIds } = selectMissing(getState());
    replaceWatches([
      latestDigests.watch(),
      ...(unread ? [unreadDigests.watch()] : []),
      ...matchIds.map((id) => liveMatch.watch(id)),
    ]);
  }

  dispatch(
    listen({
      predicate: (_, after, before) => selectMissing(before) !== selectMissing(after),
      effect: follow,
    }),
  );
  follow();
  return () => replaceWatches([]);
};
