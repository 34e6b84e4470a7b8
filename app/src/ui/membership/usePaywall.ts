import type { PaidTier, Tier } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipApi } from '../../core/membership';
import { showToast, useHaptics } from '../design';
import { useAppNavigation, usePorts, useProblemText } from '../runtime';
import { useTier } from './useTier';

/** Why the Paywall opened, and the tier that answers it. */
export const TIER_FOR_REASON = {
  invites: 'premium',
  profiles: 'premium',
  filters: 'premium',
  photos: 'premium',
  ads: 'premium',
  eventTypes: 'business',
  business: 'business',
} as const;

export type PaywallReason = keyof typeof TIER_FOR_REASON;

export function usePaywall(reason?: PaywallReason) {
  const { t } = useTranslation('membership');
  const { billing } = usePorts();
  const navigation = useAppNavigation();
  const haptics = useHaptics();
  const problemText = useProblemText();
  const held = useTier() ?? 'free';
  const offers = membershipApi.useOffersQuery();
  const [purchase, purchasing] = membershipApi.usePurchaseMutation();
  const [restore, restoring] = membershipApi.useRestorePurchaseMutation();
  const [picked, choose] = useState<PaidTier | undefined>(reason && TIER_FOR_REASON[reason]);
  // A late approval or a store that answers at last changes the tier, and outdates the notice.
  const [notice, keepNotice] = useState<{ text?: string; held: Tier }>();
  const setNotice = (text: string | undefined) => keepNotice({ text, held });
  const chosen = picked ?? (held === 'free' ? 'premium' : held);

  const finish = (message: string) => {
    haptics.play('success');
    showToast(message, { tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  };

  return {
    held,
    chosen,
    choose,
    notice: notice?.held === held ? notice.text : undefined,
    priceOf: (tier: PaidTier) => offers.data?.find((offer) => offer.tier === tier)?.price,
    hasNoPrices: !offers.isFetching && !offers.data?.length,
    reloadPrices: offers.refetch,
    isBuying: purchasing.isLoading,
    isRestoring: restoring.isLoading,
    manage: () => billing.manage(),
    buy: async () => {
      setNotice(undefined);
      const { data: outcome, error } = await purchase(chosen);
      const tier = t(`tier.${chosen}`);
      if (error) setNotice(problemText(error));
      else if (outcome === 'pending') setNotice(t('refusals.purchase-pending'));
      else if (outcome !== 'cancelled')
        finish(t(outcome === chosen ? 'welcome' : 'atRenewal', { tier }));
    },
    restore: async () => {
      setNotice(undefined);
      const { data: tier, error } = await restore();
      if (tier) finish(t('restored'));
      else setNotice(error ? problemText(error) : t('nothingToRestore'));
    },
  };
}
