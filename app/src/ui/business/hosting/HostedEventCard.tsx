import type { EventSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, radius, Row, Stack, Tappable, Text } from '../../design';
import { EventBadges, EventCover, useEventText } from '../../events';
import { useAppNavigation } from '../../runtime';

export function HostedEventCard({ event }: { event: EventSummary }) {
  const { t } = useTranslation(['business', 'events']);
  const navigation = useAppNavigation();
  const text = useEventText();
  const { id: eventId, title, seatsTaken: taken, capacity } = event;
  return (
    <Card gap="sm" aria-label={title}>
      <Tappable onPress={() => navigation.navigate('Event', { eventId })}>
        <Row gap="sm" align="flex-start">
          <EventCover event={event} style={styles.cover} />
          <Stack flex gap="xxs">
            <Stack>
              <Text variant="caption" tone="accent">
                {t(`events:type.${event.type}`)}
              </Text>
              <Text variant="subheading">{title}</Text>
              <Text tone="secondary">{text.moment(event.startsAt)}</Text>
              <Text tone="secondary">{t('events:seats.taken', { taken, capacity })}</Text>
            </Stack>
            {/* All of these are the member's own, so none needs to say so. */}
            <EventBadges event={{ ...event, role: 'visitor' }} />
          </Stack>
        </Row>
      </Tappable>
      <Row gap="xs">
        <Button
          flex
          compact
          variant="tonal"
          icon="users"
          label={t('guests.open')}
          onPress={() => navigation.navigate('GuestList', { eventId })}
        />
        <Button
          flex
          compact
          variant="tonal"
          icon="copy"
          label={t('hosting.duplicate')}
          onPress={() => navigation.navigate('EventForm', { copyOf: eventId })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ cover: { width: 72, height: 72, borderRadius: radius.md } });
