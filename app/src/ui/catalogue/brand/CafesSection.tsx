import { useTranslation } from 'react-i18next';
import { useState } from 'react';
import { spotsApi } from '../../../core/spots';
import { ListRow, RowGroup, Section } from '../../design';
import { useDistanceText } from '../../places';
import { useAppNavigation } from '../../runtime';

const SHOWN_AT_FIRST = 3;

/** The nearest cafes that serve a roaster. Draws nothing while there are none. */
export function CafesSection({ brandId }: { brandId: string }) {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const distance = useDistanceText();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const venues =
    spotsApi.useNearbyVenuesInfiniteQuery({ roasterId: brandId }).data?.pages[0]?.venues ?? [];
  if (venues.length === 0) return null;

  const more = { label: t('section.more'), onPress: () => setShown(venues.length) };
  return (
    <Section title={t('brand.cafes')} action={venues.length > shown ? more : undefined}>
      <RowGroup>
        {venues.slice(0, shown).map(({ id, name, position }) => (
          <ListRow
            key={id}
            icon="map-pin"
            title={name}
            subtitle={distance.to(position)}
            onPress={() => navigation.push('Venue', { venueId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
