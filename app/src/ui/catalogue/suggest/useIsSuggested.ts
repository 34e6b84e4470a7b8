import { ownSuggestions } from '../../../core/catalogue';
import { useLive } from '../../runtime';

/** Whether the member's own suggestion of this code waits for a moderator. */
export function useIsSuggested(gtin: string): boolean {
  const { data = [] } = useLive(ownSuggestions);
  return data.some((own) => own.gtin === gtin && own.status === 'pending');
}
