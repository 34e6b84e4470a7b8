import { cityById, isFeatured, type Venue } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../core/events';
import { spotsApi } from '../../../core/spots';
import {
  EmptyState,
  IconButton,
  Pending,
  Screen,
  Section,
  Stack,
  Text,
  useSheet,
} from '../../design';
import { MiniMap, useDistanceText } from '../../places';
import { dotted, useAppNavigation, useNow, useSlots, type ScreenProps } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { HoursTable } from '../HoursTable';
import { Storefront } from '../artwork/Storefront';
import { useVenue } from '../useVenues';
import { VenueActions } from '../VenueActions';
import { FeaturedBadge, OpenLine, ServedMethods } from '../venueFacts';
import { RecommendCard } from './RecommendCard';
import { Roasters } from './Roasters';
import { Tips } from './Tips';
import { UpcomingEvents } from './UpcomingEvents';

function VenuePage({ venue }: { venue: Venue }) {
  const { t } = useTranslation('spots');
  const distance = useDistanceText();
  const now = useNow();
  const menu = useSheet();
  const { PageOwnership } = useSlots();
  const tips = spotsApi.useVenueTipsInfiniteQuery(venue.id);
  const events = eventsApi.useVenueEventsQuery(venue.id);
  const area = `${venue.district}, ${cityById(venue.cityId).name}`;

  return (
    <Screen
      title={venue.name}
      hero={<Storefront name={venue.name} />}
      actions={<IconButton icon="more-horizontal" label={t('venue.menu')} onPress={menu.show} />}
      footer={<VenueActions venue={venue} />}
      onRefresh={() => Promise.all([tips.refetch(), events.refetch()])}
    >
      <Stack gap="sm">
        <Stack gap="xxs">
          <FeaturedBadge venue={venue} />
          <Text variant="title" role="heading">
            {venue.name}
          </Text>
          <OpenLine venue={venue} more={dotted(venue.district, distance.to(venue.position))} />
        </Stack>
        <ServedMethods venue={venue} />
      </Stack>
      <RecommendCard venue={venue} />
      <UpcomingEvents venueId={venue.id} />
      <Tips venue={venue} />
      <Roasters ids={venue.roasterIds} />
      {venue.hours && (
        <Section title={t('hours.title')}>
          <HoursTable hours={venue.hours} />
        </Section>
      )}
      <Section title={t('venue.where')} hint={dotted(venue.address, area)}>
        <MiniMap position={venue.position} featured={isFeatured(venue, now)} />
      </Section>
      <PageOwnership kind="venue" id={venue.id} ownerId={venue.ownerId} />
      <SafetyMenu {...menu} title={venue.name} target={{ type: 'venue', id: venue.id }} />
    </Screen>
  );
}

export function VenueScreen({ route }: ScreenProps<'Venue'>) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const { venue, ...pending } = useVenue(route.params.venueId);
  if (venue) return <VenuePage key={venue.id} venue={venue} />;

  const seeOthers = {
    label: t('venue.goneAction'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Spots' }),
  };
  return (
    <Screen>
      {venue === null ? (
        <EmptyState
          scene="location"
          title={t('venue.goneTitle')}
          message={t('venue.goneMessage')}
          action={seeOthers}
        />
      ) : (
        <Pending {...pending} />
      )}
    </Screen>
  );
}
