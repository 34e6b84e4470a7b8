import { eventStatusAt, type EventSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, Stack, Text } from '../design';
import { useDistanceText } from '../places';
import { dotted, useAppNavigation, useNow } from '../runtime';
import { EventCover } from './artwork/EventCover';
import { EventBadges } from './EventBadges';
import { Seats } from './Seats';
import { useEventText } from './useEventText';
import { useLatestEvent } from './useLatestEvent';

/** An event in a list, under the heading of its day. */
export function EventCard({ event: listed }: { event: EventSummary }) {
  const event = useLatestEvent(listed);
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const text = useEventText();
  const distance = useDistanceText();
  const now = useNow();
  const isOn = eventStatusAt(event, now) === 'scheduled';
  const time =
    isOn && event.startsAt <= now ? text.until(event.endsAt) : text.clock(event.startsAt);

  return (
    <Card padded={false} onPress={() => navigation.navigate('Event', { eventId: event.id })}>
      <Row align="stretch">
        <EventCover event={event} style={[styles.cover, !isOn && styles.faded]} />
        <Stack flex gap="xxs" padding="sm" justify="center">
          <Text variant="subheading">{event.title}</Text>
          <Text tone="secondary">
            {dotted(t(`type.${event.type}`), time, distance.to(event.place.position))}
          </Text>
          {isOn && <Seats seats={event} />}
          <EventBadges event={event} />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: '29%', minHeight: 104 },
  faded: { opacity: 0.45 },
});
