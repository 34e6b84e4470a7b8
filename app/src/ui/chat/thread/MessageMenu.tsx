import { messageKey, type MemberSummary } from '@bahane/domain';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { discardMessage, type MessageRow } from '../../../core/chat';
import { showToast, type Closable, type MenuAction } from '../../design';
import { useAppDispatch, usePorts, useTimeText } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { useLeaveChat } from '../useLeaveChat';

interface MessageMenuProps extends Closable {
  row: MessageRow;
  matchId: string;
  partner: MemberSummary | null;
}

export function MessageMenu({
  row: { message, isOwn, outgoing },
  matchId,
  partner,
  ...menu
}: MessageMenuProps) {
  const { t } = useTranslation('chat');
  const { device } = usePorts();
  const { day, format } = useTimeText();
  const leave = useLeaveChat();
  const dispatch = useAppDispatch();

  async function copy(text: string) {
    await device.copy(text);
    showToast(t('copied'), { tone: 'success' });
  }

  const actions = compact<MenuAction | false>([
    message.kind === 'text' && {
      label: t('copy'),
      icon: 'copy',
      onPress: () => copy(message.text),
    },
    outgoing?.status === 'failed' && {
      label: t('discard'),
      icon: 'trash-2',
      danger: true,
      onPress: () => dispatch(discardMessage(message.id)),
    },
  ]);

  return (
    <SafetyMenu
      {...menu}
      title={`${day(message.sentAt)}, ${format(message.sentAt, 'time')}`}
      actions={actions}
      onBlocked={leave}
      member={isOwn ? null : partner}
      target={isOwn ? undefined : { type: 'message', id: messageKey(matchId, message.id) }}
    />
  );
}
