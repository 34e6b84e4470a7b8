import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { accountApi, selectOwnProfile } from '../../core/account';
import { selectMemberId, type State } from '../../core/runtime';
import { useAppSelector, type Standing } from '../runtime';

function selectStanding(state: State): Standing | 'unknown' {
  const profile = selectOwnProfile(state);
  if (!selectMemberId(state)) return 'guest';
  if (profile === null) return 'newcomer';
  if (!profile || profile.status === 'deleted') return 'unknown';
  if (profile.status === 'suspended') return 'suspended';
  return profile.role === 'admin' ? 'admin' : 'member';
}

export const useStanding = () => useAppSelector(selectStanding);

/** A member's phone takes the server's time when it checks in. The others have to ask. */
export function useServerClock() {
  const standing = useStanding();
  accountApi.useSetClockQuery(undefined, {
    skip: standing !== 'newcomer' && standing !== 'suspended',
  });
}

export function useProfileLanguage() {
  const { i18n } = useTranslation();
  const language = useAppSelector((state) => selectOwnProfile(state)?.language);
  useEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [i18n, language]);
}
