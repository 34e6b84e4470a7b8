export { CityPicker } from './CityPicker';
export { PlaceRow } from './PlaceRow';
export { useDirections } from './useDirections';
export { useDistanceText } from './useDistanceText';
