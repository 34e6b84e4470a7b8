import type { Profile } from '@bahane/domain';
import { selectOwnProfile } from '../../core/account';
import { useAppSelector } from '../runtime';

/** For members' screens, which exist only while there is a Profile. */
export function useOwnProfile(): Profile {
  const profile = useAppSelector(selectOwnProfile);
  if (!profile) throw new Error('This screen needs a Profile');
  return profile;
}
