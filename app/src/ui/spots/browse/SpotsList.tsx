import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  RowGroup,
  Screen,
  SearchField,
  Text,
  Toolbar,
} from '../../design';
import { PlaceRow } from '../../places';
import { useAppNavigation, useSlots } from '../../runtime';
import { VenueCard } from '../VenueRow';
import { FilterChips } from './FilterChips';
import type { Spots } from './useSpots';

export function SpotsList({ spots, toSearch }: { spots: Spots; toSearch?: boolean }) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const { AdBanner } = useSlots();
  const { field, places } = spots.search;
  const { openNow } = spots.query;
  const add = {
    icon: 'plus',
    label: t('add.title'),
    onPress: () => navigation.navigate('AddVenue'),
  } as const;

  const header = (places.length > 0 || openNow) && (
    <>
      {places.length > 0 && (
        <RowGroup>
          {places.map((place) => (
            <PlaceRow
              key={place.cityId + place.name}
              place={place}
              onPress={() => spots.showPlace(place)}
            />
          ))}
        </RowGroup>
      )}
      {openNow && <Text tone="secondary">{t('filter.openNowNote')}</Text>}
    </>
  );

  const empty = spots.isNarrowed ? (
    <EmptyState
      scene="search"
      title={t('empty.filteredTitle')}
      message={t('empty.filteredMessage')}
      action={{ label: t('filter.clear'), onPress: spots.clear }}
    >
      <Button {...add} variant="text" />
    </EmptyState>
  ) : (
    <EmptyState
      scene="location"
      title={t('empty.title')}
      message={t('empty.message')}
      action={add}
    />
  );

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <>
          <IconButton icon="map" label={t('showMap')} onPress={spots.showMap} />
          <IconButton {...add} />
        </>
      }
      toolbar={
        <>
          <Toolbar>
            <SearchField {...field} autoFocus={toSearch} />
          </Toolbar>
          <FilterChips spots={spots} />
        </>
      }
    >
      <PagedList
        {...spots.list}
        keyOf={({ id }) => id}
        renderItem={(venue, row) => (
          <>
            <VenueCard venue={venue} />
            <AdBanner list="spots" row={row} rows={spots.list.items} />
          </>
        )}
        header={header}
        empty={places.length === 0 && empty}
      />
    </Screen>
  );
}
