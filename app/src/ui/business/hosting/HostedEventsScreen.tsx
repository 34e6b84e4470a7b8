import { EVENT_TYPES } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsApi, type MyEventsPeriod } from '../../../core/events';
import { ActionMenu, Button, EmptyState, PagedList, Screen, useSheet } from '../../design';
import { PeriodChoice, TYPE_ICONS, useEventPages } from '../../events';
import { pagingOf, useAppNavigation, type ScreenProps } from '../../runtime';
import { HostedEventCard } from './HostedEventCard';

export function HostedEventsScreen({ route }: ScreenProps<'HostedEvents'>) {
  const { t } = useTranslation(['business', 'events']);
  const navigation = useAppNavigation();
  const [period, setPeriod] = useState<MyEventsPeriod>('upcoming');
  const list = eventsApi.useHostedEventsInfiniteQuery(period);
  const events = useEventPages(list.currentData?.pages);
  const types = useSheet();

  return (
    <Screen
      title={t('hosting.title')}
      scroll={false}
      footer={<Button icon="plus" label={t('hosting.create')} onPress={types.show} />}
    >
      <PagedList
        {...pagingOf(list)}
        items={events}
        keyOf={({ id }) => id}
        renderItem={(event) => <HostedEventCard event={event} />}
        header={<PeriodChoice value={period} onChange={setPeriod} />}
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
