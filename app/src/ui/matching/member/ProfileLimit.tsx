import { FREE_PROFILES_PER_DAY } from '@bahane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../design';
import { useAppNavigation } from '../../runtime';

/** The upsell for a Free member who has seen all of today's profiles. */
export function ProfileLimit({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const upgrade = () => navigation.navigate('Paywall', { reason: 'profiles' });
  return (
    <EmptyState
      scene="done"
      title={t('empty.limit.title')}
      message={t('empty.limit.message', { limit: FREE_PROFILES_PER_DAY })}
      action={{ label: t('empty.limit.action'), icon: 'crown', onPress: upgrade }}
    >
      {children}
    </EmptyState>
  );
}
