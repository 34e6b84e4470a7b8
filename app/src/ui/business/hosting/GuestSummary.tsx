import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { eventsApi } from '../../../core/events';
import { Card, radius, Row, Stack, Text } from '../../design';
import { EventCover, useEventText } from '../../events';
import { dotted } from '../../runtime';

interface GuestSummaryProps {
  eventId: string;
  title: string;
  count: number;
}

export function GuestSummary({ eventId, title, count }: GuestSummaryProps) {
  const { t } = useTranslation('business');
  const { moment } = useEventText();
  const event = eventsApi.useEventQuery(eventId).currentData?.event;
  return (
    <Card glow>
      <Row gap="sm" style={styles.row}>
        <Stack flex gap="xxs">
          <Text variant="subheading">{title}</Text>
          <Text tone="secondary">
            {dotted(t('guests.count', { count }), event && moment(event.startsAt))}
          </Text>
        </Stack>
        {event && <EventCover event={event} style={styles.cover} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 72 },
  cover: { width: 72, height: 72, borderRadius: radius.md },
});
