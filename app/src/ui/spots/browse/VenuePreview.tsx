import { useTranslation } from 'react-i18next';
import { Icon, Notice, Row, size, Spinner, Stack, Tappable, Text, useOffline } from '../../design';
import { useDistanceText, type MapPin } from '../../places';
import { dotted, useAppNavigation } from '../../runtime';
import { useVenue } from '../useVenues';
import { VenueActions } from '../VenueActions';
import { FeaturedBadge, OpenLine, ServedMethods } from '../venueFacts';

export function VenuePreview({ pin }: { pin: MapPin }) {
  const { t } = useTranslation(['spots', 'design']);
  const navigation = useAppNavigation();
  const distance = useDistanceText();
  const offline = useOffline();
  const { venue, failed, onRetry } = useVenue(pin.id);

  if (!venue) {
    const message = t(offline ? 'design:offline.message' : 'design:failure.message');
    return (
      <>
        <Text variant="heading">{pin.label}</Text>
        {venue === null && <Notice message={t('venue.goneMessage')} />}
        {venue === undefined &&
          (failed ? (
            <Notice message={message} action={{ label: t('design:retry'), onPress: onRetry }} />
          ) : (
            <Spinner />
          ))}
      </>
    );
  }

  const count = venue.recommendCount;
  return (
    <>
      <Tappable
        onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
        style={{ minHeight: size.target }}
      >
        <Stack gap="xxs">
          <Row gap="xs" justify="space-between" wrap>
            <Row gap="xxs" style={{ maxWidth: '100%' }}>
              <Text variant="heading" style={{ flexShrink: 1 }}>
                {venue.name}
              </Text>
              <Icon name="chevron-right" tone="secondary" />
            </Row>
            <FeaturedBadge venue={venue} />
          </Row>
          <OpenLine
            venue={venue}
            more={dotted(distance.to(venue.position), count > 0 && t('recommendations', { count }))}
          />
        </Stack>
      </Tappable>
      <ServedMethods venue={venue} />
      <VenueActions venue={venue} />
    </>
  );
}
