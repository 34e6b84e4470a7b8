import type { Holding } from '@bahane/domain';
import { useAppNavigation } from '../runtime';

/** Opens a venue's or a brand's page, as members see it. */
export function useOpenHolding({ kind, id }: Holding) {
  const navigation = useAppNavigation();
  return () =>
    kind === 'venue'
      ? navigation.navigate('Venue', { venueId: id })
      : navigation.navigate('Brand', { brandId: id });
}
