import { useTranslation } from 'react-i18next';
import { EmptyState, Pending, Screen } from '../../design';
import { useAppNavigation } from '../../runtime';
import type { useEventDetail } from './useEventDetail';

/** The screen of an event that is still loading, failed to load, or is not the member's to see. */
export function MissingEvent({
  isGone,
  failed,
  onRetry,
}: Omit<ReturnType<typeof useEventDetail>, 'detail'>) {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  return (
    <Screen>
      {isGone ? (
        <EmptyState
          scene="events"
          title={t('detail.goneTitle')}
          message={t('detail.goneMessage')}
          action={{
            label: t('detail.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
          }}
        />
      ) : (
        <Pending failed={failed} onRetry={onRetry} />
      )}
    </Screen>
  );
}
