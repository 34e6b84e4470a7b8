import type { Venue } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ListRow, Row, Stack, Text } from '../design';
import { useDistanceText } from '../places';
import { dotted, useAppNavigation } from '../runtime';
import { VenueThumb } from './artwork/VenueThumb';
import { FeaturedBadge, OpenLine, useSharedMethods } from './venueFacts';

/** A venue in one line, for pickers and other screens' lists. */
export function VenueRow({ venue, onPress }: { venue: Venue; onPress: () => void }) {
  const distance = useDistanceText();
  return (
    <ListRow
      leading={<VenueThumb name={venue.name} size={44} />}
      title={venue.name}
      subtitle={dotted(venue.address || venue.district, distance.to(venue.position))}
      onPress={onPress}
    />
  );
}

/** A venue with all that helps to choose it. It opens the venue's page. */
export function VenueCard({ venue, tip }: { venue: Venue; tip?: string | null }) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const distance = useDistanceText();
  const { line } = useSharedMethods(venue);
  const count = venue.recommendCount;
  return (
    <Card padded={false} onPress={() => navigation.navigate('Venue', { venueId: venue.id })}>
      <Row gap="sm" padding="sm" align="flex-start">
        <VenueThumb name={venue.name} size={72} />
        <Stack flex gap="xxs">
          <Row gap="xs" align="flex-start">
            <Text variant="subheading" flex>
              {venue.name}
            </Text>
            {count > 0 && (
              <Row gap="xxs" role="img" aria-label={t('recommendations', { count })}>
                <Icon name="heart" size={14} tone="accent" />
                <Text variant="label">{count}</Text>
              </Row>
            )}
          </Row>
          <Stack>
            <Text tone="secondary">{dotted(venue.district, distance.to(venue.position))}</Text>
            <OpenLine venue={venue} />
            {line && !tip ? <Text tone="accent">{line}</Text> : null}
          </Stack>
          {tip ? <Text>“{tip}”</Text> : null}
          <FeaturedBadge venue={venue} />
        </Stack>
      </Row>
    </Card>
  );
}
