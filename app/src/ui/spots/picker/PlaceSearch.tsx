import type { BrewMethod, Place, Venue } from '@bahane/domain';
import { intersection } from 'es-toolkit/array/intersection';
import { partition } from 'es-toolkit/array/partition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListSkeleton, Pending, SearchField, Section, Stack } from '../../design';
import { PlaceRow } from '../../places';
import { useNearbyVenues } from '../useVenues';
import { useVenueSearch } from '../useVenueSearch';
import { VenueRow } from '../VenueRow';

interface PlaceSearchProps {
  /** Cafes that serve any of these come first. */
  methods?: readonly BrewMethod[];
  onVenue: (venue: Venue) => void;
  onPlace: (place: Place) => void;
  /** Other ways to choose, under the search box. */
  children?: ReactNode;
}

/** One search over venues, provinces and districts. Before any typing, it offers the nearest cafes. */
export function PlaceSearch({ methods = [], onVenue, onPlace, children }: PlaceSearchProps) {
  const { t } = useTranslation('spots');
  const { field, text, places } = useVenueSearch();
  const { items, failed, onRefresh } = useNearbyVenues({ text, methods: [], openNow: false });
  const [suggested, others] = partition(
    items ?? [],
    (venue) => !text && intersection(venue.methods, methods).length > 0,
  );

  const group = (title: string, venues: Venue[]) =>
    venues.length > 0 && (
      <Section title={title}>
        <Stack>
          {venues.map((venue) => (
            <VenueRow key={venue.id} venue={venue} onPress={() => onVenue(venue)} />
          ))}
        </Stack>
      </Section>
    );

  return (
    <>
      <SearchField {...field} />
      <Stack>
        {children}
        {places.map((place) => (
          <PlaceRow key={place.cityId + place.name} place={place} onPress={() => onPlace(place)} />
        ))}
      </Stack>
      {group(t('picker.suggested'), suggested)}
      {group(t(text ? 'picker.found' : 'picker.nearby'), others)}
      {!items && <Pending failed={failed} onRetry={onRefresh} skeleton={<ListSkeleton />} />}
      {items?.length === 0 && places.length === 0 && (
        <EmptyState
          scene="location"
          title={t(text ? 'empty.filteredTitle' : 'empty.title')}
          message={t('picker.none')}
        />
      )}
    </>
  );
}
