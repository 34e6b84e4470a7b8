export { ArrivalBadge } from './ArrivalBadge';
export { EventCover, TYPE_ICONS } from './artwork/EventCover';
export { EventBadges } from './EventBadges';
export { PeriodChoice } from './PeriodChoice';
export { useEventPages } from './useEventPages';
export { useEventText } from './useEventText';
