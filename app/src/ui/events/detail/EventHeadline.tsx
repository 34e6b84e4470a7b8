import { eventStatusAt, type EventSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, space, Stack, Text, type IconName } from '../../design';
import { useDistanceText } from '../../places';
import { dotted, useNow } from '../../runtime';
import { EventBadges } from '../EventBadges';
import { Countdown } from '../now/Countdown';
import { Seats } from '../Seats';
import { useEventText } from '../useEventText';

function Fact({ icon, children }: { icon: IconName; children: string }) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} tone="secondary" />
      <Text variant="reading" flex>
        {children}
      </Text>
    </Row>
  );
}

export function EventHeadline({ event }: { event: EventSummary }) {
  const { t } = useTranslation(['events', 'design']);
  const text = useEventText();
  const distance = useDistanceText();
  const isOn = eventStatusAt(event, useNow()) === 'scheduled';
  return (
    <Stack gap="sm" style={styles.headline}>
      <Stack gap="xxs">
        <Text variant="label" tone="accent">
          {dotted(
            t(event.isCoffeeNow ? 'now.name' : `type.${event.type}`),
            t(`design:mood.${event.mood}`),
          )}
        </Text>
        <Text variant="title" role="heading">
          {event.title}
        </Text>
      </Stack>
      <EventBadges event={event} />
      <Stack gap="xs">
        <Fact icon="clock">{text.span(event)}</Fact>
        <Fact icon="map-pin">{dotted(event.place.name, distance.to(event.place.position))}</Fact>
        {event.ticketNote ? <Fact icon="tag">{event.ticketNote}</Fact> : null}
        {isOn && !event.isCoffeeNow && (
          <Row gap="sm" aria-live="polite">
            <Icon name="users" size={18} tone="secondary" />
            <Seats seats={event} />
          </Row>
        )}
      </Stack>
      {isOn && event.isCoffeeNow && <Countdown event={event} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ headline: { paddingTop: space.xs } });
