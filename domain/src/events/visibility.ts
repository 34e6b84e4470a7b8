import { isShownToStrangers, type Profile } from '../account';
import { DAY, HOUR } from '../kernel';
import { includesTier, type Tier } from '../membership';
import { holdsSeat, type CoffeeEvent } from './event';

/** At a table this small, two members cannot avoid each other. */
export const SMALL_TABLE_SEATS = 6;
const EARLY_ACCESS_LENGTH = DAY;
/** Everybody gets at least this long to join before the start. */
const OPEN_ACCESS_LENGTH = 2 * HOUR;

export interface EventViewer {
  id: string;
  tier: Tier;
  /** In either direction. */
  blockedIds: ReadonlySet<string>;
}

export const isSmallTable = ({ capacity }: Pick<CoffeeEvent, 'capacity'>): boolean =>
  capacity <= SMALL_TABLE_SEATS;

export const earlyAccessEnd = (publishedAt: number, startsAt: number): number =>
  Math.min(publishedAt + EARLY_ACCESS_LENGTH, startsAt - OPEN_ACCESS_LENGTH);

export function isInEarlyAccess(
  event: Pick<CoffeeEvent, 'earlyAccessUntil'>,
  now: number,
): boolean {
  return event.earlyAccessUntil !== null && event.earlyAccessUntil > now;
}

/** The one rule that every read of an event passes: a list, a link, a card or a push. */
export function canSeeEvent(event: CoffeeEvent, viewer: EventViewer, now: number): boolean {
  if (holdsSeat(event, viewer.id)) return true;
  if (event.removedIds.includes(viewer.id)) return false;

  const unavoidable = isSmallTable(event) ? event.attendeeIds : [event.hostId];
  if (unavoidable.some((id) => viewer.blockedIds.has(id))) return false;
  if (event.visibility === 'inviteOnly' && !event.inviteeIds.includes(viewer.id)) return false;
  return !isInEarlyAccess(event, now) || includesTier(viewer.tier, 'premium');
}

/** Whether someone who sees the event is also shown this attendee. */
export function canSeeAttendee(
  event: CoffeeEvent,
  attendee: Pick<Profile, 'id' | 'status' | 'paused' | 'hidden'>,
  viewer: Omit<EventViewer, 'tier'>,
): boolean {
  if (attendee.id === viewer.id) return true;
  if (viewer.blockedIds.has(attendee.id)) return false;
  const invitedViewer = attendee.id === event.hostId && event.inviteeIds.includes(viewer.id);
  return isShownToStrangers({ ...attendee, hidden: attendee.hidden && !invitedViewer });
}
