import {
  areaOf,
  cityById,
  earlyAccessEnd,
  eventStartProblem,
  needsBusinessTier,
  Refusal,
  type CoffeeEvent,
  type EventFields,
  type EventPlaceChoice,
} from '@bahane/domain';
import { compact } from 'es-toolkit';
import { readTier } from '../membership';
import { fingerprint, type Backend } from '../runtime';
import { readApprovedVenue } from '../spots';

const EVENT_ID_LENGTH = 24;

export async function resolvePlace(
  { db }: Backend,
  { venueId, position }: Omit<EventPlaceChoice, 'name'>,
) {
  if (!venueId) {
    const { cityId, district } = areaOf(position);
    return { venueId, cityId, place: { name: district, address: cityById(cityId).name, position } };
  }
  const venue = await readApprovedVenue(db, venueId);
  if (!venue) throw new Refusal('venue-gone');
  const address = compact([venue.address, venue.district]).join(', ');
  return {
    venueId,
    cityId: venue.cityId,
    place: { name: venue.name, address, position: venue.position },
  };
}

/** Checks a host's fields against the clock, their tier and the venues, and gives what is stored. */
export async function planOf(
  backend: Backend,
  hostId: string,
  fields: EventFields,
  before?: CoffeeEvent,
) {
  const now = backend.clock.now();
  const { time, place, earlyAccess, ...rest } = fields;

  const startProblem = time.startsAt !== before?.startsAt && eventStartProblem(time.startsAt, now);
  if (startProblem) throw new Refusal(startProblem);
  if (time.endsAt <= now) throw new Refusal('ends-in-past');
  if (needsBusinessTier(fields, before) && (await readTier(backend, hostId)) !== 'business') {
    throw new Refusal('business-only');
  }

  const hasEarlyAccess = earlyAccess && fields.visibility === 'public';
  const earlyAccessUntil = hasEarlyAccess
    ? earlyAccessEnd(before?.createdAt ?? now, time.startsAt)
    : null;
  return { ...rest, ...time, ...(await resolvePlace(backend, place)), earlyAccessUntil };
}

/** The same for a retry, and never another host's, so nobody can probe for an event by its id. */
export const eventIdFor = (backend: Backend, hostId: string, clientId: string): string =>
  fingerprint(backend, 'event', hostId, clientId).slice(0, EVENT_ID_LENGTH);

/** An event before its host has taken the first seat. */
export function newEvent(
  { clock, random }: Backend,
  plan: Awaited<ReturnType<typeof planOf>> & Pick<CoffeeEvent, 'id' | 'hostId' | 'isCoffeeNow'>,
): CoffeeEvent {
  return {
    ...plan,
    status: 'scheduled',
    attendeeIds: [],
    inviteeIds: [],
    removedIds: [],
    remindedIds: [],
    seatsKey: random.id(),
    revision: 0,
    createdAt: clock.now(),
  };
}
