import { type Venue } from '@bahane/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { businessApi, ownVenues } from '../../../core/business';
import { useLive, type ScreenProps } from '../../runtime';
import { useVenueForm, VenueFormFields } from '../../spots';
import { FormScreen } from '../FormScreen';
import { Unavailable } from '../Unavailable';
import { RoastersField } from './RoastersField';

function VenueEditor({ venue }: { venue: Venue }) {
  const { t } = useTranslation('business');
  const [editVenue] = businessApi.useEditVenueMutation();
  const [roasterIds, setRoasterIds] = useState(venue.roasterIds);
  const form = useVenueForm(venue);
  return (
    <FormScreen
      title={t('venue.title')}
      form={form}
      alsoDirty={!isEqual(roasterIds, venue.roasterIds)}
      send={(fields) => editVenue({ ...fields, roasterIds, venueId: venue.id })}
    >
      <VenueFormFields control={form.control} />
      <RoastersField value={roasterIds} onChange={setRoasterIds} />
    </FormScreen>
  );
}

export function EditVenueScreen({ route }: ScreenProps<'EditVenue'>) {
  const venues = useLive(ownVenues);
  const venue = venues.data?.find(({ id }) => id === route.params.venueId);
  return venue ? <VenueEditor key={venue.id} venue={venue} /> : <Unavailable {...venues} />;
}
