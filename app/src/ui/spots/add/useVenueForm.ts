import { venueFields, type Venue, type VenueFields } from '@bahane/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit/object/pick';
import { useForm } from 'react-hook-form';

const resolver = zodResolver(venueFields);
const BLANK = { name: '', address: '', methods: [], hours: null };

export function useVenueForm(venue?: Venue) {
  const defaultValues = venue ? pick(venue, venueFields.keyof().options) : BLANK;
  return useForm<VenueFields>({ resolver, defaultValues });
}
