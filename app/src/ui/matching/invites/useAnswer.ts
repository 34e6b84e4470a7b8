import { useTranslation } from 'react-i18next';
import { matchingApi } from '../../../core/matching';
import { showToast, useHaptics, type Action } from '../../design';
import { useAppNavigation, useAttempt, useIsOnline } from '../../runtime';

/** The two answers to an invite. Accepting opens the new chat. */
export function useAnswer(inviteId: string, name: string): Record<'accept' | 'decline', Action> {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const haptics = useHaptics();
  const attempt = useAttempt();
  const [acceptInvite, accepting] = matchingApi.useAcceptInviteMutation();
  const [declineInvite, declining] = matchingApi.useDeclineInviteMutation();
  const disabled = !useIsOnline() || accepting.isLoading || declining.isLoading;

  async function accept() {
    const call = acceptInvite({ inviteId });
    if (!(await attempt(call))) return;
    haptics.play('success');
    navigation.navigate('Chat', await call.unwrap());
  }
  async function decline() {
    if (await attempt(declineInvite({ inviteId }))) showToast(t('invites.declined', { name }));
  }
  return {
    accept: {
      label: t('invites.accept'),
      icon: 'cup',
      onPress: accept,
      busy: accepting.isLoading,
      disabled,
    },
    decline: { label: t('invites.decline'), onPress: decline, busy: declining.isLoading, disabled },
  };
}
