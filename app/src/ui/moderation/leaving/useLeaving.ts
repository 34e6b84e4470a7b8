import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { accountApi, selectOwnProfile } from '../../../core/account';
import { ownStandingApi } from '../../../core/moderation';
import { showToast } from '../../design';
import { useTier } from '../../membership';
import { useAppNavigation, useAppSelector, useAttempt } from '../../runtime';

const SUBSCRIPTIONS_PAGE =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

/** `manageSubscription` and `pause` are there only for a member to whom they apply. */
export function useLeaving() {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const attempt = useAttempt();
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
    manageSubscription: isSubscribed ? () => Linking.openURL(SUBSCRIPTIONS_PAGE) : undefined,
    pause: profile?.status === 'active' && !profile.paused ? pause : undefined,
    deleteAccount: () => attempt(deleteAccount(undefined)),
    isDeleting,
  };
}
