import type { Match } from '@bahane/domain';
import { useEffect } from 'react';
import { newestMatches } from '../../../core/matching';
import { useAppDispatch, useLive } from '../../runtime';

export function useAllMatches(): Match[] {
  const dispatch = useAppDispatch();
  const { data } = useLive(newestMatches);
  useEffect(() => dispatch(newestMatches.extend), [dispatch, data]);
  return data?.rows ?? [];
}
