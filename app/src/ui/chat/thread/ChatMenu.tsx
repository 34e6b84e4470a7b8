import type { MemberSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { matchingApi } from '../../../core/matching';
import { ConfirmSheet, IconButton, showToast, useSheet } from '../../design';
import { useAttempt } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { useLeaveChat } from '../useLeaveChat';

interface ChatMenuProps {
  matchId: string;
  /** Null once they have deleted their account, when only the chat is left to remove. */
  partner: MemberSummary | null;
}

export function ChatMenu({ matchId, partner }: ChatMenuProps) {
  const { t } = useTranslation('chat');
  const menu = useSheet();
  const confirmation = useSheet();
  const leave = useLeaveChat();
  const attempt = useAttempt();
  const [unmatch, { isLoading }] = matchingApi.useUnmatchMutation();
  const ending = partner ? 'unmatch' : 'remove';
  const label = t(`${ending}.action`);

  async function end() {
    if (!(await attempt(unmatch({ matchId })))) return;
    showToast(t(`${ending}.done`));
    leave();
  }

  return (
    <>
      <IconButton icon="more-horizontal" label={t('menu')} onPress={menu.show} />
      <SafetyMenu
        {...menu}
        member={partner}
        actions={[{ label, icon: partner ? 'user-x' : 'trash-2', onPress: confirmation.show }]}
        onBlocked={leave}
      />
      <ConfirmSheet
        {...confirmation}
        danger
        title={partner ? t('unmatch.title', { name: partner.displayName }) : t('remove.title')}
        message={t(`${ending}.message`)}
        confirmLabel={label}
        busy={isLoading}
        onConfirm={end}
      />
    </>
  );
}
