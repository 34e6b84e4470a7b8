import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ownEntitlement } from '../../core/membership';
import { EmptyState, Loadable, Screen } from '../design';
import { useTier } from '../membership';
import { useAppNavigation, useLive } from '../runtime';

function Locked() {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const { data, isError, refetch } = useLive(ownEntitlement);
  return (
    <Screen title={t('title')}>
      <Loadable data={data} failed={isError} onRetry={refetch}>
        {() => (
          <EmptyState
            scene="paused"
            title={t('locked.title')}
            message={t('locked.message')}
            action={{
              label: t('locked.action'),
              onPress: () => navigation.navigate('Paywall', { reason: 'business' }),
            }}
          />
        )}
      </Loadable>
    </Screen>
  );
}

/** A screen of the panel. Whoever reaches it without the tier, by a link or a lapse, is told why not. */
export function forBusiness<Props extends object>(Page: ComponentType<Props>) {
  return function BusinessOnly(props: Props) {
    return useTier() === 'business' ? <Page {...props} /> : <Locked />;
  };
}
