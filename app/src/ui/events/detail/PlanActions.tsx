import type { EventSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../core/events';
import { ActionTile, Row } from '../../design';
import { useDirections } from '../../places';
import { useAttempt, useLanguage, usePorts } from '../../runtime';
import { useEventText } from '../useEventText';

export function PlanActions({ event }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const { device, server } = usePorts();
  const language = useLanguage();
  const attempt = useAttempt();
  const text = useEventText();
  const directions = useDirections(event.place.position);
  const [addToCalendar, { isLoading }] = eventsApi.useAddToCalendarMutation();
  const { name, address, position } = event.place;
  const plan = [
    event.title,
    text.datedSpan(event),
    `${name}, ${address}`,
    // A pin has no address, and the friend may have no Bahane.
    `https://www.google.com/maps/search/?api=1&query=${position.lat.toFixed(5)}%2C${position.lng.toFixed(5)}`,
    `Bahane: ${server.urlOf('event', { id: event.id, language })}`,
  ].join('\n');

  return (
    <Row gap="xs" align="stretch">
      <ActionTile
        icon="calendar"
        label={t('detail.calendar')}
        busy={isLoading}
        onPress={() => attempt(addToCalendar(event.id))}
      />
      <ActionTile icon="share" label={t('detail.share')} onPress={() => device.share(plan)} />
      <ActionTile {...directions} />
    </Row>
  );
}
