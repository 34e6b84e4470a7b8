import { includesTier, type PaidTier } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipApi } from '../../core/membership';
import { showToast } from '../design';
import { useAppNavigation, useProblemText } from '../runtime';
import { useTier } from './useTier';

/** Why the Paywall opened, and the tier that answers it. */
const TIER_FOR_REASON = {
  invites: 'premium',
  profiles: 'premium',
  filters: 'premium',
  earlyAccess: 'premium',
  photos: 'premium',
  ads: 'premium',
  eventTypes: 'business',
  business: 'business',
} as const;

export type PaywallReason = keyof typeof TIER_FOR_REASON;

export function usePaywall(reason?: PaywallReason) {
  const { t } = useTranslation('membership');
  const navigation = useAppNavigation();
  const problemText = useProblemText();
  const held = useTier() ?? 'free';
  const offers = membershipApi.useOffersQuery();
  const [purchase, purchasing] = membershipApi.usePurchaseMutation();
  const [restore, restoring] = membershipApi.useRestorePurchaseMutation();
  const [chosen, choose] = useState<PaidTier>(reason ? TIER_FOR_REASON[reason] : 'premium');
  const [notice, setNotice] = useState<string>();

  const finish = (message: string) => {
    showToast(message, { tone: 'success' });
    navigation.goBack();
  };

  return {
    held,
    chosen,
    choose,
    notice,
    priceOf: (tier: PaidTier) => offers.data?.find((offer) => offer.tier === tier)?.price,
    isStoreClosed: offers.isError || offers.data?.length === 0,
    isHeld: includesTier(held, chosen),
    isBuying: purchasing.isLoading,
    isRestoring: restoring.isLoading,
    buy: async () => {
      setNotice(undefined);
      const { data: status, error } = await purchase(chosen);
      if (status === 'purchased') finish(t('welcome', { tier: t(`tier.${chosen}`) }));
      else if (status !== 'cancelled') setNotice(error ? problemText(error) : t('pending'));
    },
    restore: async () => {
      setNotice(undefined);
      const { data: isRestored, error } = await restore();
      if (isRestored) finish(t('restored'));
      else setNotice(error ? problemText(error) : t('nothingToRestore'));
    },
  };
}
