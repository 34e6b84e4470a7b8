import { partition } from 'es-toolkit/array/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, useSheet } from '../../design';
import { useAppNavigation } from '../../runtime';
import { Agenda } from '../Agenda';
import { AlertOffer } from '../now/AlertOffer';
import { CoffeeNowCard } from '../now/CoffeeNowCard';
import { LiveTables } from '../now/LiveTables';
import { EventsMap } from './EventsMap';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import { NoEvents } from './NoEvents';
import { useEventFilter, useEvents } from './useEvents';

export function EventsScreen() {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const events = useEvents();
  const { activeCount } = useEventFilter();
  const filters = useSheet();
  const [showsMap, setShowsMap] = useState(false);
  const [own, others] = partition(events.tables ?? [], ({ event }) => event.role === 'host');
  // With nothing planned, saying so comes first.
  const offerPlace = others.length === 0 && (events.list.items?.length ? 'header' : 'footer');

  return (
    <Screen
      title={t('list.title')}
      scroll={false}
      toolbar={<FilterBar onOpen={filters.show} />}
      actions={
        <>
          <IconButton
            icon={showsMap ? 'list' : 'map'}
            label={t(showsMap ? 'list.showList' : 'list.showMap')}
            onPress={() => setShowsMap(!showsMap)}
          />
          <IconButton
            icon="sliders"
            label={t('filter.title')}
            badge={activeCount}
            badgeMeans="active"
            onPress={filters.show}
          />
          <IconButton
            icon="plus"
            label={t('list.create')}
            onPress={() => navigation.navigate('EventForm')}
          />
        </>
      }
    >
      {showsMap ? (
        <EventsMap {...events} />
      ) : (
        <Agenda
          {...events.list}
          empty={<NoEvents />}
          footer={offerPlace === 'footer' && <AlertOffer />}
          headerLeads
          header={
            <>
              <CoffeeNowCard hosted={own[0]?.event} />
              <LiveTables tables={others} />
              {offerPlace === 'header' && <AlertOffer />}
            </>
          }
        />
      )}
      {filters.open && <FilterSheet onClose={filters.onClose} />}
    </Screen>
  );
}
