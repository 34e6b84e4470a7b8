import { isInEarlyAccess, type EventDetail, type EventSummary } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../core/events';
import {
  ActionMenu,
  Button,
  ConfirmSheet,
  Notice,
  Sheet,
  showToast,
  useSheet,
  type Closable,
} from '../../design';
import { useAppNavigation, useAttempt, useIsOnline, useNow } from '../../runtime';
import { InviteeField } from '../form/InviteeField';

export function HostMenu({ event, ...menu }: Closable & { event: EventSummary }) {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const confirmation = useSheet();
  const [cancelEvent, { isLoading }] = eventsApi.useCancelEventMutation();
  const eventId = event.id;

  const edit = {
    label: t('hosting.edit'),
    icon: 'edit-2',
    onPress: () => navigation.navigate('EventForm', { eventId }),
  } as const;
  const cancel = {
    label: t('hosting.cancel'),
    icon: 'x-circle',
    danger: true,
    onPress: confirmation.show,
  } as const;
  const confirm = async () => {
    if (await attempt(cancelEvent({ eventId }))) confirmation.onClose();
  };

  return (
    <>
      <ActionMenu
        {...menu}
        title={event.title}
        actions={event.isCoffeeNow ? [cancel] : [edit, cancel]}
      />
      <ConfirmSheet
        {...confirmation}
        danger
        title={t('hosting.cancelTitle')}
        message={t('hosting.cancelMessage')}
        confirmLabel={t('hosting.cancel')}
        cancelLabel={t('hosting.keep')}
        busy={isLoading}
        onConfirm={confirm}
      />
    </>
  );
}

function Invitation({ event, inviteeIds, onClose }: EventDetail & Pick<Closable, 'onClose'>) {
  const { t } = useTranslation('events');
  const attempt = useAttempt();
  const now = useNow();
  const [matchIds, setMatchIds] = useState<string[]>([]);
  const [invite, { isLoading }] = eventsApi.useInviteToEventMutation();
  const send = async () => {
    if (!(await attempt(invite({ eventId: event.id, matchIds })))) return;
    onClose();
    showToast(t('hosting.sent'), { tone: 'success' });
  };
  return (
    <>
      <InviteeField hideLabel invitedIds={inviteeIds} value={matchIds} onChange={setMatchIds} />
      {isInEarlyAccess(event, now) && <Notice icon="crown" message={t('hosting.earlyInvitees')} />}
      <Button
        label={t('hosting.send')}
        busy={isLoading}
        disabled={matchIds.length === 0}
        onPress={send}
      />
    </>
  );
}

export function HostFooter(detail: EventDetail) {
  const { t } = useTranslation('events');
  const isOnline = useIsOnline();
  const sheet = useSheet();
  return (
    <>
      <Button
        icon="user-plus"
        label={t('hosting.invite')}
        disabled={!isOnline}
        onPress={sheet.show}
      />
      <Sheet {...sheet} title={t('hosting.invite')}>
        <Invitation {...detail} onClose={sheet.onClose} />
      </Sheet>
    </>
  );
}
