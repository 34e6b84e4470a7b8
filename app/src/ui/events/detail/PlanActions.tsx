import { eventLink, type EventSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { eventsApi } from '../../../core/events';
import {
  colors,
  Icon,
  radius,
  Row,
  space,
  Tappable,
  Text,
  type Action,
  type IconName,
} from '../../design';
import { useDirections } from '../../places';
import { useAttempt, usePorts } from '../../runtime';
import { useEventText } from '../useEventText';

function Tile({ icon, label, busy, onPress }: Action & { icon: IconName }) {
  return (
    <Tappable disabled={busy} onPress={onPress} style={styles.tile}>
      <Icon name={icon} tone="accent" />
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Tappable>
  );
}

export function PlanActions({ event }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const { device } = usePorts();
  const attempt = useAttempt();
  const text = useEventText();
  const directions = useDirections(event.place.position);
  const [addToCalendar, { isLoading }] = eventsApi.useAddToCalendarMutation();
  const { name, address } = event.place;
  const plan = [
    event.title,
    text.datedSpan(event),
    `${name}, ${address}`,
    eventLink(event.id),
  ].join('\n');

  return (
    <Row gap="xs" align="stretch">
      <Tile
        icon="calendar"
        label={t('detail.calendar')}
        busy={isLoading}
        onPress={() => attempt(addToCalendar(event.id))}
      />
      <Tile icon="share" label={t('detail.share')} onPress={() => device.share(plan)} />
      <Tile {...directions} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.panel,
  },
});
