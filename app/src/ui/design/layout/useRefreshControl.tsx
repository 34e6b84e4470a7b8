import { useTransition } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../tokens';

/** Pull to refresh that spins for a member's own pull only, not for a refresh in the background. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const [refreshing, startRefresh] = useTransition();
  if (!onRefresh) return undefined;

  // A failure is shown by the list or screen that owns the data.
  const refresh = () =>
    startRefresh(async () => {
      await Promise.allSettled([onRefresh()]);
    });
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.control}
    />
  );
}
