import type { Venue } from '@bahane/domain';
import { ownRecommendation, spotsApi } from '../../../core/spots';
import { useOwnProfile } from '../../account';
import { useHaptics } from '../../design';
import { useAttempt, useIsOnline, useLive } from '../../runtime';

export function useRecommendation({ id: venueId, ownerId }: Venue) {
  const attempt = useAttempt();
  const haptics = useHaptics();
  const isOnline = useIsOnline();
  const { data: own } = useLive(ownRecommendation, venueId);
  const [recommend, recommending] = spotsApi.useRecommendVenueMutation();
  const [withdraw, withdrawing] = spotsApi.useWithdrawRecommendationMutation();

  return {
    isOwner: useOwnProfile().id === ownerId,
    isRecommended: Boolean(own),
    tip: own?.tip ?? '',
    disabled: !isOnline || own === undefined,
    busy: recommending.isLoading || withdrawing.isLoading,
    /** Without a tip; an earlier one is deleted. */
    recommend: async () => {
      if (await attempt(recommend({ venueId, tip: '' }))) haptics.play('success');
    },
    withdraw: () => attempt(withdraw({ venueId })),
  };
}
