import { APP_ID, eventLink, eventsOperations } from '@bahane/domain';
import { compact } from 'es-toolkit';
import { createEvent } from 'ics';
import { operation } from '../runtime';
import { readVisibleEvent } from './viewer';

export const getEventCalendar = operation(
  eventsOperations.getEventCalendar,
  async (backend, caller, { eventId }) => {
    const { event } = await readVisibleEvent(backend, caller, eventId);
    const { name, address, position } = event.place;
    const { value, error } = createEvent({
      productId: APP_ID,
      // With these two, adding the file again updates the entry and does not double it.
      uid: `${event.id}@${APP_ID}`,
      sequence: event.revision,
      title: event.title,
      description: compact([event.description, event.ticketNote, eventLink(event.id)]).join('\n\n'),
      location: `${name}, ${address}`,
      geo: { lat: position.lat, lon: position.lng },
      start: event.startsAt,
      end: event.endsAt,
      status: event.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    });
    if (!value) throw new Error('The calendar file could not be written', { cause: error });
    return value;
  },
);
