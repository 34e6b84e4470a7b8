import { ownDigests, selectChats } from '../../../core/chat';
import { ownMatches } from '../../../core/matching';
import { useAppSelector, useLive } from '../../runtime';

export function useChats() {
  const matches = useLive(ownMatches);
  const digests = useLive(ownDigests);
  const chats = useAppSelector(selectChats);
  return {
    newMatches: chats?.filter(({ isNew }) => isNew) ?? [],
    conversations: chats?.filter(({ isNew }) => !isNew),
    failed: matches.isError || digests.isError,
    refresh: matches.refetch,
  };
}
