import {
  eventStatusAt,
  HOUR,
  isGoing,
  isInEarlyAccess,
  REMINDER_LEAD,
  type EventDetail,
} from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../design';
import { PushPrompt } from '../../notifications';
import { useNow } from '../../runtime';
import { useEventText } from '../useEventText';

/** The one thing, if any, that the member should know or turn on for this event. */
export function EventNotices({ event, awaitsSeat }: EventDetail) {
  const { t } = useTranslation('events');
  const text = useEventText();
  const now = useNow();
  const status = eventStatusAt(event, now);

  if (status !== 'scheduled')
    return <Notice tone={status === 'ended' ? 'info' : 'danger'} message={t(`detail.${status}`)} />;
  if (awaitsSeat) return <PushPrompt kind="seatOpen" reason={t('detail.alertReason')} />;
  if (event.role !== 'attendee' && event.earlyAccessUntil && isInEarlyAccess(event, now)) {
    return (
      <Notice
        tone="warning"
        icon="crown"
        message={t('detail.earlyAccess', { when: text.moment(event.earlyAccessUntil) })}
      />
    );
  }
  if (event.isCoffeeNow || !isGoing(event)) return null;
  return (
    <PushPrompt
      dismissible
      kind="reminder"
      reason={t('detail.reminderReason', { hours: REMINDER_LEAD / HOUR })}
    />
  );
}
