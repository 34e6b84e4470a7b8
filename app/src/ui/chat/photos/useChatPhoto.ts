import { chatPhotosApi } from '../../../core/chat';

const NEVER_CHANGES = {
  refetchOnMountOrArgChange: false,
  refetchOnFocus: false,
  refetchOnReconnect: false,
};

/** Loads a photo once it is wanted. One that was loaded a moment ago stays in view. */
export function useChatPhoto(matchId: string, id: string, isWanted: boolean) {
  const { currentData: cached } = chatPhotosApi.endpoints.chatPhoto.useQueryState({ matchId, id });
  const {
    currentData: uri,
    error,
    isFetching,
    refetch,
  } = chatPhotosApi.useChatPhotoQuery(
    { matchId, id },
    { ...NEVER_CHANGES, skip: !isWanted && !cached },
  );
  return { uri, error, isFetching, refetch };
}
