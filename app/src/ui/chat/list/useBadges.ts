import { selectUnreadChatCount } from '../../../core/chat';
import { selectWaitingInvites } from '../../../core/matching';
import { useAppSelector, useNow } from '../../runtime';

export function useWaitingInviteCount(): number {
  const now = useNow();
  return useAppSelector((state) => selectWaitingInvites(state, now).length);
}

export const useChatsBadge = () => useWaitingInviteCount() + useAppSelector(selectUnreadChatCount);
