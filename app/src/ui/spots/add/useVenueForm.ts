import { venueFields, type Venue, type VenueFields } from '@bahane/domain';
import { pick } from 'es-toolkit/object/pick';
import { useForm } from 'react-hook-form';
import { resolverOf } from '../../runtime';

const resolver = resolverOf(venueFields);
const BLANK = { name: '', address: '', methods: [], hours: null };

export function useVenueForm(venue?: Venue) {
  const defaultValues = venue ? pick(venue, venueFields.keyof().options) : BLANK;
  return useForm<VenueFields>({ resolver, defaultValues });
}
