import { freshMood, type Mood } from '@bahane/domain';
import { accountApi } from '../../core/account';
import { useAttempt, useNow } from '../runtime';
import { useOwnProfile } from './useOwnProfile';

/** One tap sets a mood; a tap on the chosen one clears it. */
export function useMood() {
  const attempt = useAttempt();
  const stored = freshMood(useOwnProfile(), useNow());
  const [setMood, { isLoading, originalArgs }] = accountApi.useSetMoodMutation();
  const mood = isLoading ? originalArgs?.mood : stored;
  return {
    mood,
    choose: (chosen: Mood) => attempt(setMood({ mood: chosen === mood ? null : chosen })),
  };
}
