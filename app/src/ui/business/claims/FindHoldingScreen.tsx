import { HOLDING_KINDS, type HoldingKind } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandRow, useBrandSearch } from '../../catalogue';
import {
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  Segmented,
  Stack,
  Toolbar,
} from '../../design';
import { useAppNavigation } from '../../runtime';
import { useNearbyVenues, useVenueSearch, VenueRow } from '../../spots';

function Venues({ text }: { text: string }) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  return (
    <PagedList
      {...useNearbyVenues({ text })}
      gap="xxs"
      keyOf={({ id }) => id}
      renderItem={(venue) => (
        <VenueRow
          venue={venue}
          onPress={() => navigation.navigate('Claim', { kind: 'venue', id: venue.id })}
        />
      )}
      empty={
        <EmptyState
          scene="search"
          title={t('find.noVenue')}
          message={t('find.noVenueMessage')}
          action={{
            label: t('find.addVenue'),
            icon: 'plus',
            onPress: () => navigation.navigate('AddVenue'),
          }}
        />
      }
    />
  );
}

function Brands({ text }: { text: string }) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const brands = useBrandSearch(text);
  if (brands.length === 0) {
    return (
      <EmptyState
        scene="shelf"
        title={t('find.noBrand')}
        message={t('find.noBrandMessage')}
        action={{
          label: t('find.scan'),
          icon: 'scan',
          onPress: () => navigation.navigate('Scanner'),
        }}
      />
    );
  }
  return (
    <Stack gap="xxs">
      {brands.map((brand) => (
        <BrandRow
          key={brand.id}
          brand={brand}
          onPress={() => navigation.navigate('Claim', { kind: 'brand', id: brand.id })}
        />
      ))}
    </Stack>
  );
}

export function FindHoldingScreen() {
  const { t } = useTranslation('business');
  const [kind, setKind] = useState<HoldingKind>('venue');
  const { field, text } = useVenueSearch();
  const kinds = HOLDING_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }));
  return (
    <Screen
      title={t('find.title')}
      scroll={kind === 'brand'}
      toolbar={
        <Toolbar>
          <Segmented options={kinds} value={kind} onChange={setKind} />
          <SearchField {...field} label={t(`find.search.${kind}`)} />
        </Toolbar>
      }
    >
      {kind === 'venue' ? <Venues text={text} /> : <Brands text={field.value} />}
    </Screen>
  );
}
