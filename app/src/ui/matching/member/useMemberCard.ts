import { matchingApi } from '../../../core/matching';
import { problemOf } from '../../../core/runtime';
import { selectBlockedIds } from '../../../core/safety';
import { useAppSelector } from '../../runtime';

function barrierOf(error: unknown) {
  const { kind, code } = problemOf(error);
  if (kind === 'failure') return null;
  return code === 'profile-limit' ? 'limit' : 'unavailable';
}

/** A saved card outlives a failure, but not a refusal or a block: those are barriers. */
export function useMemberCard(memberId: string) {
  const { currentData: opened, error, isError, refetch } = matchingApi.useOpenCardQuery(memberId);
  const isBlocked = useAppSelector((state) => selectBlockedIds(state).has(memberId));
  const barrier = isBlocked ? 'unavailable' : barrierOf(error);
  return { opened, barrier, failed: isError, retry: refetch };
}
