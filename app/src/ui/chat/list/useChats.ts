import { useEffect } from 'react';
import { latestDigests, selectChats } from '../../../core/chat';
import { newestMatches } from '../../../core/matching';
import { useAppDispatch, useAppSelector, useLive } from '../../runtime';

export function useChats() {
  const dispatch = useAppDispatch();
  const matches = useLive(newestMatches);
  const digests = useLive(latestDigests);
  const chats = useAppSelector(selectChats);

  // After the last conversation, only matches that never wrote are left to find.
  useEffect(() => {
    if (digests.data?.hasMore === false) dispatch(newestMatches.extend);
  }, [dispatch, digests.data, matches.data]);

  return {
    newMatches: chats?.filter(({ isNew }) => isNew) ?? [],
    conversations: chats?.filter(({ isNew }) => !isNew),
    failed: matches.isError || digests.isError,
    refresh: matches.refetch,
    loadMore: () => {
      dispatch(newestMatches.extend);
      dispatch(latestDigests.extend);
    },
  };
}
