import { eventStatusAt, isEventDay, isGoing, type EventDetail } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Screen, Section, Text, useSheet } from '../../design';
import { useNow, type ScreenProps } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { EventCover } from '../artwork/EventCover';
import { AlertOffer } from '../now/AlertOffer';
import { ArrivalChoice } from './ArrivalChoice';
import { Attendees } from './Attendees';
import { EventHeadline } from './EventHeadline';
import { EventNotices } from './EventNotices';
import { EventPlace } from './EventPlace';
import { HostFooter, HostMenu } from './hostControls';
import { MissingEvent } from './MissingEvent';
import { PlanActions } from './PlanActions';
import { SeatFooter } from './SeatFooter';
import { useEventDetail, useFollowedEvent } from './useEventDetail';

const COVER_HEIGHT = 210;

function EventPage({ detail }: { detail: EventDetail }) {
  const { t } = useTranslation('events');
  const { top } = useSafeAreaInsets();
  const { event, refresh } = useFollowedEvent(detail.event);
  const now = useNow();
  const menu = useSheet();
  const isOn = eventStatusAt(event, now) === 'scheduled';
  const isHost = event.role === 'host';
  const Footer = isHost ? HostFooter : SeatFooter;
  // At a Coffee now, who is coming matters more than the calendar, and so stands above it.
  const planActions = isOn && <PlanActions event={event} />;

  return (
    <>
      <Screen
        title={event.title}
        hero={<EventCover event={event} style={{ height: COVER_HEIGHT + top }} />}
        actions={
          (isOn || !isHost) && (
            <IconButton icon="more-horizontal" label={t('detail.menu')} onPress={menu.show} />
          )
        }
        footer={isOn && <Footer {...detail} event={event} />}
        onRefresh={refresh}
      >
        <EventHeadline event={event} />
        {isGoing(event) && isEventDay(event, now) && <ArrivalChoice {...detail} />}
        {!event.isCoffeeNow && planActions}
        <EventNotices {...detail} />
        {event.description ? (
          <Section title={t('detail.about')}>
            <Text variant="reading" selectable>
              {event.description}
            </Text>
          </Section>
        ) : null}
        <Attendees
          event={event}
          isCurrent={event.revision === detail.event.revision}
          canRemove={isHost && isOn}
        />
        {event.isCoffeeNow && planActions}
        {event.isCoffeeNow && !isGoing(event) && <AlertOffer />}
        <EventPlace event={event} />
      </Screen>
      {isHost ? (
        <HostMenu {...menu} event={event} />
      ) : (
        <SafetyMenu
          {...menu}
          title={event.title}
          member={detail.host}
          target={{ type: 'event', id: event.id }}
        />
      )}
    </>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { detail, ...missing } = useEventDetail(route.params.eventId);
  return detail ? <EventPage detail={detail} /> : <MissingEvent {...missing} />;
}
