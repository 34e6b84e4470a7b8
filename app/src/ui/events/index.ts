export { ArrivalBadge } from './ArrivalBadge';
export { EventCover, TYPE_ICONS } from './artwork/EventCover';
export { EventBadges } from './EventBadges';
export { useEventsByPeriod } from './useEventsByPeriod';
export { useEventText } from './useEventText';
