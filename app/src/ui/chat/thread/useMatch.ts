import { liveMatch, newestMatches } from '../../../core/matching';
import { useOwnProfile } from '../../account';
import { useLive } from '../../runtime';

/** The Match of a chat: null once the member no longer has it, undefined while that is not known. */
export function useMatch(matchId: string) {
  const { id: memberId } = useOwnProfile();
  // The list has it offline, but may lag behind a Match that was just made.
  const listed = useLive(newestMatches).data?.rows.find(({ id }) => id === matchId);
  const { data: match = listed, error, isError, refetch } = useLive(liveMatch, matchId);
  const isOver = error?.kind === 'refusal' || match?.listedFor.includes(memberId) === false;
  return { match: isOver ? null : match, isError, refetch };
}
