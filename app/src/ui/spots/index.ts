export { useVenueForm } from './add/useVenueForm';
export { VenueFormFields } from './add/VenueFormFields';
export { VenueThumb } from './artwork/VenueThumb';
export { HoursTable } from './HoursTable';
export { PlacePicker } from './picker/PlacePicker';
export { useNearbyVenues, useVenue } from './useVenues';
export { useVenueSearch } from './useVenueSearch';
export { FeaturedBadge } from './venueFacts';
export { VenueRow } from './VenueRow';
