import { HOLDING_KINDS, type HoldingKind } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBrandSearch } from '../../catalogue';
import {
  Avatar,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  Segmented,
  size,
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
  const { t } = useTranslation(['business', 'catalogue']);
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
      {brands.map(({ id, name, type }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={t(`catalogue:brand.type.${type}`)}
          leading={<Avatar name={name} size={size.target} />}
          onPress={() => navigation.navigate('Claim', { kind: 'brand', id })}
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
