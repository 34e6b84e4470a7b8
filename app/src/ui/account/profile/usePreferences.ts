import type { Profile } from '@bahane/domain';
import { accountApi } from '../../../core/account';
import { useAttempt } from '../../runtime';
import { useOwnProfile } from '../useOwnProfile';

type Preferences = Pick<Profile, 'language' | 'paused' | 'hidden' | 'hidesSeen'>;

/** Settings that save as they are switched. A switch moves at once, and back if the save fails. */
export function usePreferences() {
  const attempt = useAttempt();
  const [editProfile, { isLoading, originalArgs }] = accountApi.useEditProfileMutation();
  const preferences: Preferences = { ...useOwnProfile(), ...(isLoading && originalArgs) };
  return { preferences, change: (changes: Partial<Preferences>) => attempt(editProfile(changes)) };
}
