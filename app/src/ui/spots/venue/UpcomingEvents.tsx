import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../core/events';
import { ListRow, RowGroup, Section, SectionPending } from '../../design';
import { dotted, useAppNavigation, useNow, useTimeText } from '../../runtime';

export function UpcomingEvents({ venueId }: { venueId: string }) {
  const { t } = useTranslation(['spots', 'events']);
  const navigation = useAppNavigation();
  const { day, format } = useTimeText();
  const now = useNow();
  const events = eventsApi.useVenueEventsQuery(venueId);

  return (
    <Section title={t('venue.events')}>
      {!events.data && <SectionPending query={events} rows={1} />}
      <RowGroup>
        {events.data
          ?.filter(({ endsAt }) => endsAt > now)
          .map(({ id, title, startsAt, capacity, seatsTaken }) => (
            <ListRow
              key={id}
              icon="calendar"
              title={title}
              subtitle={dotted(
                `${day(startsAt, 'shortDay')} ${format(startsAt, 'time')}`,
                seatsTaken < capacity
                  ? t('events:seats.left', { count: capacity - seatsTaken })
                  : t('events:seats.full'),
              )}
              onPress={() => navigation.navigate('Event', { eventId: id })}
            />
          ))}
        <ListRow
          icon="plus"
          title={t('venue.plan')}
          onPress={() => navigation.navigate('EventForm', { venueId })}
        />
      </RowGroup>
    </Section>
  );
}
