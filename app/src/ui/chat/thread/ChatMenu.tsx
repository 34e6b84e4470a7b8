import type { MemberSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { matchingApi } from '../../../core/matching';
import { ConfirmSheet, IconButton, showToast, useSheet } from '../../design';
import { useAttempt } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { useLeaveChat } from '../useLeaveChat';

interface ChatMenuProps {
  matchId: string;
  partner: MemberSummary;
}

export function ChatMenu({ matchId, partner }: ChatMenuProps) {
  const { t } = useTranslation('chat');
  const menu = useSheet();
  const confirmation = useSheet();
  const leave = useLeaveChat();
  const attempt = useAttempt();
  const [unmatch, { isLoading }] = matchingApi.useUnmatchMutation();

  async function confirmUnmatch() {
    if (!(await attempt(unmatch({ matchId })))) return;
    showToast(t('unmatch.done'));
    leave();
  }

  return (
    <>
      <IconButton icon="more-horizontal" label={t('menu')} onPress={menu.show} />
      <SafetyMenu
        {...menu}
        member={partner}
        actions={[{ label: t('unmatch.action'), icon: 'user-x', onPress: confirmation.show }]}
        onBlocked={leave}
      />
      <ConfirmSheet
        {...confirmation}
        danger
        title={t('unmatch.title', { name: partner.displayName })}
        message={t('unmatch.message')}
        confirmLabel={t('unmatch.action')}
        busy={isLoading}
        onConfirm={confirmUnmatch}
      />
    </>
  );
}
