import { isEventFull, isInEarlyAccess, type CoffeeEvent } from '../events';
import { DAY, MINUTE } from '../kernel';
import { isFeatured, type Venue } from '../spots';

/** Ads of each kind in one reply. */
export const ADS_PER_KIND = 2;
/** How long a city's candidates, and a phone's ads, are used before they are read again. */
export const AD_REFRESH_INTERVAL = 10 * MINUTE;
export const MAX_AD_CANDIDATES = { venues: 300, events: 30 };
/** How far ahead an advertised event may start. */
export const AD_HORIZON = 30 * DAY;

export const ADVERTISED_VENUE_FIELDS = [
  'id',
  'name',
  'district',
  'position',
  'featuredUntil',
] as const;
export const ADVERTISED_EVENT_FIELDS = ['id', 'title', 'type', 'mood', 'startsAt'] as const;

export type Ad =
  | ({ kind: 'venue' } & Pick<Venue, (typeof ADVERTISED_VENUE_FIELDS)[number]>)
  | ({ kind: 'event' } & Pick<CoffeeEvent, (typeof ADVERTISED_EVENT_FIELDS)[number]>);

/** Whether Free members at large could take a seat. Each viewer still passes `canSeeEvent`. */
export function isWorthAdvertising(event: CoffeeEvent, now: number): boolean {
  const isAhead = event.status === 'scheduled' && event.startsAt > now;
  const isOpenToAll = event.visibility === 'public' && !isInEarlyAccess(event, now);
  return isAhead && isOpenToAll && !isEventFull(event);
}

/** A saved ad stops showing when its badge ends or its event starts. */
export const isAdRunning = (ad: Ad, now: number): boolean =>
  ad.kind === 'venue' ? isFeatured(ad, now) : ad.startsAt > now;
