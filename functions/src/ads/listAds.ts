import {
  ADS_PER_KIND,
  adsOperations,
  ADVERTISED_EVENT_FIELDS,
  ADVERTISED_VENUE_FIELDS,
  canSeeEvent,
  holdsSeat,
  isFeatured,
  isWorthAdvertising,
  istanbulDay,
  scatter,
  type Ad,
  type EventViewer,
} from '@bahane/domain';
import { compact, pick, zip } from 'es-toolkit';
import { events, readViewer } from '../events';
import { readTier } from '../membership';
import { operation, type Backend } from '../runtime';
import { readApprovedVenue } from '../spots';
import { readCandidates } from './candidates';

async function venueAd(
  { db, clock }: Backend,
  viewer: EventViewer,
  id: string,
): Promise<Ad | null> {
  const venue = await readApprovedVenue(db, id);
  if (!venue || !isFeatured(venue, clock.now())) return null;
  if (venue.ownerId && viewer.blockedIds.has(venue.ownerId)) return null;
  return { kind: 'venue', ...pick(venue, ADVERTISED_VENUE_FIELDS) };
}

async function eventAd(backend: Backend, viewer: EventViewer, id: string): Promise<Ad | null> {
  const now = backend.clock.now();
  const event = (await events(backend.db).doc(id).get()).data();
  if (!event || !canSeeEvent(event, viewer, now)) return null;
  if (!isWorthAdvertising(event, now) || holdsSeat(event, viewer.id)) return null;
  if ((await readTier(backend, event.hostId)) !== 'business') return null;
  return { kind: 'event', ...pick(event, ADVERTISED_EVENT_FIELDS) };
}

export const listAds = operation(adsOperations.listAds, async (backend, caller) => {
  const viewer = await readViewer(backend, caller);
  if (viewer.tier !== 'free') return [];

  // Every candidate has the same chance, and a member's ads hold still for the day.
  const today = istanbulDay(backend.clock.now());
  const lotOf = (id: string) => scatter(caller.id, today, id);
  const draw = (ids: string[]) =>
    [...ids].sort((a, b) => lotOf(a) - lotOf(b)).slice(0, ADS_PER_KIND);

  const { venueIds, eventIds } = await readCandidates(backend, caller.cityId);
  const [venueAds, eventAds] = await Promise.all([
    Promise.all(draw(venueIds).map((id) => venueAd(backend, viewer, id))),
    Promise.all(draw(eventIds).map((id) => eventAd(backend, viewer, id))),
  ]);
  return compact(zip(venueAds, eventAds).flat());
});
