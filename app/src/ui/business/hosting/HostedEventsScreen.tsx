import { EVENT_TYPES } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { ActionMenu, Button, EmptyState, PagedList, Screen, useSheet } from '../../design';
import { TYPE_ICONS, useEventsByPeriod } from '../../events';
import { useAppNavigation, type ScreenProps } from '../../runtime';
import { HostedEventCard } from './HostedEventCard';

export function HostedEventsScreen({ route }: ScreenProps<'HostedEvents'>) {
  const { t } = useTranslation(['business', 'events']);
  const navigation = useAppNavigation();
  const { period, list } = useEventsByPeriod('hostedEvents');
  const types = useSheet();

  return (
    <Screen
      title={t('hosting.title')}
      scroll={false}
      footer={<Button icon="plus" label={t('hosting.create')} onPress={types.show} />}
    >
      <PagedList
        {...list}
        keyOf={({ id }) => id}
        renderItem={(event) => <HostedEventCard event={event} />}

        empty={
          <EmptyState
            scene="events"
            title={t(`hosting.emptyTitle.${period}`)}
            message={t('hosting.emptyMessage')}
          />
        }
      />
      <ActionMenu
        {...types}
        title={t('hosting.create')}
        actions={EVENT_TYPES.map((type) => ({
          label: t(`events:type.${type}`),
          icon: TYPE_ICONS[type],
          onPress: () => navigation.navigate('EventForm', { ...route.params, type }),
        }))}
      />
    </Screen>
  );
}
