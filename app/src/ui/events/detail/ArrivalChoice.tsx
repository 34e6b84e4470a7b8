import { ARRIVALS, type EventDetail } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../core/events';
import { SingleChoice } from '../../design';
import { useAttempt, useIsOnline } from '../../runtime';

export function ArrivalChoice({ event, ownArrival }: EventDetail) {
  const { t } = useTranslation('events');
  const attempt = useAttempt();
  const disabled = !useIsOnline();
  const [mark, marking] = eventsApi.useMarkArrivalMutation();
  const shown = marking.isLoading ? marking.originalArgs?.arrival : ownArrival;
  return (
    <SingleChoice
      label={t('arrival.label')}
      hint={shown === 'cantCome' && event.role === 'attendee' ? t('arrival.freeSeat') : undefined}
      options={ARRIVALS.map((value) => ({ value, label: t(`arrival.${value}`), disabled }))}
      value={shown}
      onChange={(arrival) =>
        attempt(mark({ eventId: event.id, arrival: arrival === shown ? null : arrival }))
      }
    />
  );
}
