import { chatPath } from '@bahane/domain';
import { useEffect } from 'react';
import {
  chatApi,
  digestPath,
  followChat,
  liveDigest,
  markRead,
  newestMessages,
  selectChats,
  selectHistory,
  selectTimeline,
} from '../../../core/chat';
import { selectMemberId } from '../../../core/runtime';
import { useSilencedPushes } from '../../notifications';
import { useAppDispatch, useAppSelector, useIsInView, useLive } from '../../runtime';

/** A chat's rows. What arrives counts as read only while the member is looking at the chat's end. */
export function useThread(matchId: string, partnerId: string | undefined, isAtEnd: boolean) {
  const dispatch = useAppDispatch();
  const memberId = useAppSelector(selectMemberId);
  const isInView = useIsInView();
  const { isError, refetch } = useLive(newestMessages, matchId);
  const history = useAppSelector((state) => selectHistory(state, matchId));
  const [loadOlder, older] = chatApi.useLoadOlderMessagesMutation();
  const lastArrivalAt = history?.messages.find(({ senderId }) => senderId !== memberId)?.sentAt;

  useEffect(() => dispatch(followChat(matchId)), [dispatch, matchId]);
  // "Seen" moves to each new message. Its listener stays, since opening one is billed.
  useEffect(() => {
    if (partnerId) return dispatch(liveDigest.watch(digestPath(partnerId, matchId)));
  }, [dispatch, matchId, partnerId]);
  useSilencedPushes(chatPath(matchId), isInView);
  useEffect(() => {
    if (isInView && isAtEnd && lastArrivalAt) dispatch(markRead(matchId, lastArrivalAt));
  }, [dispatch, matchId, isInView, isAtEnd, lastArrivalAt]);

  return {
    rows: useAppSelector((state) => selectTimeline(state, matchId)),
    unreadCount: useAppSelector(
      (state) => selectChats(state)?.find((chat) => chat.matchId === matchId)?.unreadCount,
    ),
    isError,
    refetch,
    older: {
      isLoading: older.isLoading,
      hasFailed: older.isError,
      load: () => {
        if (history?.hasOlder && !older.isLoading) void loadOlder(matchId);
      },
    },
  };
}
