import { includesTier } from '@bahane/domain';
import { readTier } from '../../core/membership';
import { useAppDispatch, useAppNavigation } from '../runtime';
import { TIER_FOR_REASON, type PaywallReason } from './usePaywall';

type Navigation = ReturnType<typeof useAppNavigation>;

/**
 * Opens the Paywall in the middle of something. `resume` carries on if the member comes straight
 * back, and is told whether they now hold the tier.
 */
export function useUpgrade() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  return (reason: PaywallReason, resume: (isUnlocked: boolean) => unknown) => {
    // A tab does not hear of the stack's changes by itself.
    const stack = navigation.getParent<Navigation | undefined>() ?? navigation;
    const stop = stack.addListener('state', ({ data: { state } }) => {
      if (state.routes.some(({ name }) => name === 'Paywall')) return;
      stop();
      if (navigation.isFocused()) resume(includesTier(dispatch(readTier), TIER_FOR_REASON[reason]));
    });
    navigation.navigate('Paywall', { reason });
  };
}
