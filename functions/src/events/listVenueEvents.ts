import { eventsOperations, eventSummaryFor, VENUE_EVENTS_SHOWN } from '@bahane/domain';
import { operation } from '../runtime';
import { events } from './collections';
import { endingAfter, readVisible } from './queries';
import { readViewer } from './viewer';

export const listVenueEvents = operation(
  eventsOperations.listVenueEvents,
  async (backend, caller, { venueId }) => {
    const now = backend.clock.now();
    const atVenue = events(backend.db)
      .where('venueId', '==', venueId)
      .where('status', '==', 'scheduled');
    const viewer = await readViewer(backend, caller);
    const found = await readVisible(endingAfter(atVenue, now), {
      viewer,
      now,
      count: VENUE_EVENTS_SHOWN,
    });
    return found.map((event) => eventSummaryFor(caller.id, event, now));
  },
);
