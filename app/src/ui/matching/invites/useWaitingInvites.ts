import { selectWaitingInvites } from '../../../core/matching';
import { useAppSelector, useNow } from '../../runtime';

/** The invites that wait for the member's answer. */
export function useWaitingInvites() {
  const now = useNow();
  return useAppSelector((state) => selectWaitingInvites(state, now));
}
