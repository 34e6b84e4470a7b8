export { VenueFormFields } from './add/VenueFormFields';
export { HoursTable } from './HoursTable';
export { PlacePicker, type PickedPlace } from './picker/PlacePicker';
export { useNearbyVenues, useVenue } from './useVenues';
export { VenueRow } from './VenueRow';
