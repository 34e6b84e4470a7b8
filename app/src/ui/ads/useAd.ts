import { AD_REFRESH_INTERVAL, isAdRunning, SECOND, type Ad } from '@bahane/domain';
import { adsApi } from '../../core/ads';
import { useOwnProfile } from '../account';
import { useNow } from '../runtime';

/** The ad whose turn it is. Null when the city has none, and undefined until that is known. */
export function useAd(turn: number): Ad | null | undefined {
  const now = useNow();
  const { currentData, isError } = adsApi.useAdsQuery(useOwnProfile().cityId, {
    refetchOnMountOrArgChange: AD_REFRESH_INTERVAL / SECOND,
  });
  if (!currentData) return isError ? null : undefined;
  const running = currentData.filter((ad) => isAdRunning(ad, now));
  return running[turn % running.length] ?? null;
}
