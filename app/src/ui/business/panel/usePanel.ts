import { compareTurkish, type Brand, type Venue } from '@bahane/domain';
import { ownBrands, ownClaims, ownVenues } from '../../../core/business';
import { useLive } from '../../runtime';

export type OwnPage = ({ kind: 'venue' } & Venue) | ({ kind: 'brand' } & Brand);

const byName = (a: OwnPage, b: OwnPage) => compareTurkish(a.name, b.name);

export function usePanel(chosenId?: string) {
  const venues = useLive(ownVenues);
  const brands = useLive(ownBrands);
  const claims = useLive(ownClaims);
  const pages = [
    ...(venues.data ?? []).map((venue): OwnPage => ({ ...venue, kind: 'venue' })).sort(byName),
    ...(brands.data ?? []).map((brand): OwnPage => ({ ...brand, kind: 'brand' })).sort(byName),
  ];
  const lists = [venues, brands, claims];
  return {
    isReady: lists.every(({ data }) => data),
    pending: { failed: lists.some(({ isError }) => isError), onRetry: claims.refetch },
    pages,
    chosen: pages.find(({ id }) => id === chosenId) ?? pages[0],
    openClaims: claims.data?.filter(({ status }) => status !== 'approved') ?? [],
  };
}
