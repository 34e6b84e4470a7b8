export { CityPicker } from './CityPicker';
export { PlaceRow } from './PlaceRow';
export { useDirections } from './useDirections';
export { useDistanceText } from './useDistanceText';
export type { MapPin } from './map/markers';
export { MiniMap } from './map/MiniMap';
export { PinMap } from './map/PinMap';
