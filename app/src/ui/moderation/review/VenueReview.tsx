import { cityById, type Venue } from '@bahane/domain';
import { compact } from 'es-toolkit/array/compact';
import { pick } from 'es-toolkit/object/pick';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../core/moderation';
import { Button, MethodChip, Notice, Row, Section, Stack, Text } from '../../design';
import { MiniMap, useDirections } from '../../places';
import { useAppNavigation } from '../../runtime';
import { HoursTable, Storefront, useVenueForm, VenueFormFields } from '../../spots';
import { SubmissionReview } from './SubmissionReview';

export function VenueReview({ venue }: { venue: Venue }) {
  const { t } = useTranslation('moderation');
  const [review] = moderationApi.useReviewVenueMutation();
  const form = useVenueForm(venue);
  const { data: duplicates = [] } = moderationApi.useLikelyDuplicatesQuery(
    pick(venue, ['name', 'position']),
  );
  const navigation = useAppNavigation();
  const directions = useDirections(venue.position);

  return (
    <SubmissionReview
      kind="venue"
      item={venue}
      subtitle={compact([venue.address, venue.district, cityById(venue.cityId).name]).join(', ')}
      hero={<Storefront name={venue.name} />}
      review={(verdict) => review({ id: venue.id, verdict })}
      presets={['duplicate', 'unverified', 'closed']}
      form={form}
      fields={<VenueFormFields control={form.control} />}
    >
      {duplicates.map(({ id: venueId, name }) => (
        <Notice
          key={venueId}
          tone="warning"
          title={name}
          message={t('venue.likelyDuplicate')}
          action={{
            label: t('venue.compare'),
            onPress: () => navigation.navigate('Venue', { venueId }),
          }}
        />
      ))}
      <Stack gap="xxs">
        <MiniMap position={venue.position} icon="cup" />
        <Button {...directions} compact variant="text" label={t('venue.lookAround')} />
      </Stack>
      <Section title={t('venue.methods')}>
        <Row wrap gap="xs">
          {venue.methods.map((method) => (
            <MethodChip key={method} method={method} />
          ))}
        </Row>
      </Section>
      <Section title={t('venue.hours')}>
        {venue.hours ? (
          <HoursTable hours={venue.hours} />
        ) : (
          <Text tone="secondary">{t('venue.noHours')}</Text>
        )}
      </Section>
    </SubmissionReview>
  );
}
