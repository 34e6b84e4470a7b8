import { useEffect } from 'react';
import { silencePushes } from '../../core/notifications';
import { useAppDispatch } from '../runtime';

/** For a screen that shows by itself what its pushes would say, while the member is looking at it. */
export function useSilencedPushes(path: string, isInView: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(
    () => (isInView ? dispatch(silencePushes(path)) : undefined),
    [dispatch, path, isInView],
  );
}
