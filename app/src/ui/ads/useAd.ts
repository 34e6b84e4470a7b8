import { AD_REFRESH_INTERVAL, chooseAd, SECOND, type Ad, type AdGap } from '@bahane/domain';
import { adsApi } from '../../core/ads';
import { useOwnProfile } from '../account';
import { useNow } from '../runtime';

/** Null when the city has no ad for this gap, and undefined until that is known. */
export function useAd(gap: AdGap): Ad | null | undefined {
  const now = useNow();
  const { currentData, isError } = adsApi.useAdsQuery(useOwnProfile().cityId, {
    refetchOnMountOrArgChange: AD_REFRESH_INTERVAL / SECOND,
    refetchOnFocus: AD_REFRESH_INTERVAL / SECOND,
  });
  if (currentData) return chooseAd(currentData, gap, now);
  return isError ? null : undefined;
}
