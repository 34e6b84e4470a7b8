import { tierOf, type Tier } from '@bahane/domain';
import { ownEntitlement } from '../../core/membership';
import { useLive, useNow } from '../runtime';

/** Undefined until the tier is known. */
export function useTier(): Tier | undefined {
  const { data } = useLive(ownEntitlement);
  const now = useNow();
  return data === undefined ? undefined : tierOf(data, now);
}
