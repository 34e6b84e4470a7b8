import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Screen } from '../design';
import { useAppNavigation } from '../runtime';
import { Agenda } from './Agenda';
import { useEventsByPeriod } from './useEventsByPeriod';

export function MyEventsScreen() {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { period, list } = useEventsByPeriod('myEvents');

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
        {...list}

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
