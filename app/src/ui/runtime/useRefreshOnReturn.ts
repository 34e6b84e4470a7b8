import { REPLY_FRESH_FOR } from '@bahane/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { selectIsInFront } from '../../core/runtime';
import { useAppSelector } from './store';

/** The options of a query that `useRefreshOnReturn` looks after. */
export const ONLY_IN_VIEW = { refetchOnFocus: false };

export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector(selectIsInFront) && isFocused;
}

interface Refreshable {
  refetch: () => unknown;
  fulfilledTimeStamp?: number;
}

/** A tab stays mounted. This refreshes its list when the member sees it again, and not before. */
export function useRefreshOnReturn({ refetch, fulfilledTimeStamp = 0 }: Refreshable): void {
  const isInView = useIsInView();
  const wasInView = useRef(isInView);
  useEffect(() => {
    const hasReturned = isInView && !wasInView.current;
    wasInView.current = isInView;
    if (hasReturned && Date.now() - fulfilledTimeStamp > REPLY_FRESH_FOR) refetch();
  }, [isInView, refetch, fulfilledTimeStamp]);
}
