import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsApi, type MyEventsPeriod } from '../../core/events';
import { EmptyState, IconButton, Screen } from '../design';
import { pagingOf, useAppNavigation } from '../runtime';
import { Agenda } from './Agenda';
import { PeriodChoice } from './PeriodChoice';
import { useEventPages } from './useEventPages';

export function MyEventsScreen() {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const [period, setPeriod] = useState<MyEventsPeriod>('upcoming');
  const list = eventsApi.useMyEventsInfiniteQuery(period);
  const events = useEventPages(list.currentData?.pages);

  return (
    <Screen
      title={t('mine.title')}
      scroll={false}
      actions={
        <IconButton
          icon="plus"
          label={t('list.create')}
          onPress={() => navigation.navigate('EventForm')}
        />
      }
    >
      <Agenda
        {...pagingOf(list)}
        items={events}
        header={<PeriodChoice value={period} onChange={setPeriod} />}
        empty={
          <EmptyState
            scene="events"
            title={t(`mine.emptyTitle.${period}`)}
            message={t('mine.emptyMessage')}
            action={{
              label: t('detail.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
            }}
          />
        }
      />
    </Screen>
  );
}
