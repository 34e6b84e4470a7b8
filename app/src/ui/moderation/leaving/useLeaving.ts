import { useTranslation } from 'react-i18next';
import { accountApi, selectOwnProfile } from '../../../core/account';
import { ownStandingApi } from '../../../core/moderation';
import { showToast } from '../../design';
import { useTier } from '../../membership';
import { useAppNavigation, useAppSelector, useAttempt, usePorts } from '../../runtime';

/** `manageSubscription` and `pause` are there only for a member to whom they apply. */
export function useLeaving() {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const { billing } = usePorts();
  const profile = useAppSelector(selectOwnProfile);
  const isSubscribed = (useTier() ?? 'free') !== 'free';
  const [editProfile] = accountApi.useEditProfileMutation();
  const [deleteAccount, { isLoading: isDeleting }] = ownStandingApi.useDeleteAccountMutation();

  async function pause() {
    if (!(await attempt(editProfile({ paused: true })))) return;
    showToast(t('deletion.paused'), { tone: 'success' });
    navigation.goBack();
  }

  return {
    manageSubscription: isSubscribed ? () => billing.manage() : undefined,
    pause: profile?.status === 'active' && !profile.paused ? pause : undefined,
    deleteAccount: async () => {
      if (await attempt(deleteAccount(undefined))) showToast(t('deletion.done'));
    },
    isDeleting,
  };
}
