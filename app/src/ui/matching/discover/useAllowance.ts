import { selectAllowance } from '../../../core/matching';
import { useAppSelector, useNow } from '../../runtime';

/** What a Free member has left today. Null for the others. */
export function useAllowance() {
  const now = useNow();
  return useAppSelector((state) => selectAllowance(state, now));
}
