import type { Venue } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row } from '../design';
import { useDirections } from '../places';
import { useAppNavigation } from '../runtime';

export function VenueActions({ venue }: { venue: Venue }) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  return (
    <Row gap="xs">
      <Button
        flex
        icon="zap"
        label={t('meetHere')}
        onPress={() => navigation.navigate('CoffeeNow', { venueId: venue.id })}
      />
      <IconButton large {...useDirections(venue.position)} />
    </Row>
  );
}
