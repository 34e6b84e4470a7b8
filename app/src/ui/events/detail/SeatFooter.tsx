import { isGoing, seatsLeft, type EventDetail } from '@bahane/domain';
import { noop } from 'es-toolkit/function/noop';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../core/events';
import { Button, ConfirmSheet, Row, showToast, useHaptics, useSheet } from '../../design';
import { useAttempt, useIsOnline } from '../../runtime';

interface SeatAction {
  eventId: string;
  disabled: boolean;
}

function Join({ eventId, disabled }: SeatAction) {
  const { t } = useTranslation('events');
  const attempt = useAttempt();
  const haptics = useHaptics();
  const [join, { isLoading }] = eventsApi.useJoinEventMutation();
  const takeSeat = async () => {
    const hasJoined = await attempt(join({ eventId }));
    haptics.play(hasJoined ? 'success' : 'warning');
    if (hasJoined) showToast(t('detail.joined'), { tone: 'success' });
  };
  return (
    <Button label={t('detail.join')} busy={isLoading} disabled={disabled} onPress={takeSeat} />
  );
}

function Leave({ eventId, disabled }: SeatAction) {
  const { t } = useTranslation('events');
  const attempt = useAttempt();
  const sheet = useSheet();
  const [leave, { isLoading }] = eventsApi.useLeaveEventMutation();
  return (
    <>
      <Button variant="tonal" label={t('detail.leave')} disabled={disabled} onPress={sheet.show} />
      <ConfirmSheet
        {...sheet}
        title={t('detail.leaveTitle')}
        message={t('detail.leaveMessage')}
        confirmLabel={t('detail.leaveConfirm')}
        busy={isLoading}
        onConfirm={() => attempt(leave({ eventId }))}
      />
    </>
  );
}

function Full({ eventId, disabled, awaitsSeat }: SeatAction & Pick<EventDetail, 'awaitsSeat'>) {
  const { t } = useTranslation('events');
  const attempt = useAttempt();
  const [setAlert, { isLoading }] = eventsApi.useSetSeatAlertMutation();
  const toggle = async () => {
    const isOn = !awaitsSeat;
    if ((await attempt(setAlert({ eventId, isOn }))) && isOn) showToast(t('detail.alertSet'));
  };
  return (
    <Row gap="xs">
      <Button disabled variant="tonal" icon="users" label={t('seats.full')} onPress={noop} />
      <Button
        flex
        variant={awaitsSeat ? 'tonal' : 'filled'}
        label={t(awaitsSeat ? 'detail.alertOff' : 'detail.alertOn')}
        busy={isLoading}
        disabled={disabled}
        onPress={toggle}
      />
    </Row>
  );
}

export function SeatFooter({ event, awaitsSeat }: EventDetail) {
  const action = { eventId: event.id, disabled: !useIsOnline() };
  if (isGoing(event)) return <Leave {...action} />;
  return seatsLeft(event) > 0 ? <Join {...action} /> : <Full {...action} awaitsSeat={awaitsSeat} />;
}
