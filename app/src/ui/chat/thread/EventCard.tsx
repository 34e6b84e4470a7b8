import { eventStatusAt, type EventSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { eventsApi } from '../../../core/events';
import { problemOf } from '../../../core/runtime';
import { Badge, Bone, Card, Icon, Row, Skeleton, Stack, Text } from '../../design';
import { dotted, useAppNavigation, useNow, useTimeText } from '../../runtime';

export function EventCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { currentData: detail, error } = eventsApi.useEventQuery(eventId);
  if (error && problemOf(error).kind === 'refusal')
    return <Badge icon="calendar" label={t('event.gone')} />;

  return (
    <Card
      glow
      gap="xs"
      style={styles.card}
      onPress={() => navigation.navigate('Event', { eventId })}
    >
      <Row gap="xs">
        <Icon name="calendar" size={16} tone="accent" />
        <Text flex variant="label" tone="accent">
          {t('preview.event')}
        </Text>
        <Icon name="chevron-right" size={18} tone="secondary" />
      </Row>
      {detail && <Plan event={detail.event} />}
      {!detail && !error && (
        <Skeleton>
          <Bone width="80%" height={18} />
          <Bone width="50%" height={12} />
          <Bone width="60%" height={12} />
        </Skeleton>
      )}
    </Card>
  );
}

function Plan({ event }: { event: EventSummary }) {
  const { t } = useTranslation('chat');
  const { day, format } = useTimeText();
  const status = eventStatusAt(event, useNow());
  return (
    <Stack gap="xxs">
      <Text variant="subheading">{event.title}</Text>
      <Stack>
        <Text>{dotted(day(event.startsAt), format(event.startsAt, 'time'))}</Text>
        <Text tone="secondary">{event.place.name}</Text>
      </Stack>
      {status !== 'scheduled' && (
        <Badge
          label={t(`event.${status}`)}
          tone={status === 'cancelled' ? 'danger' : 'secondary'}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { width: '82%' } });
