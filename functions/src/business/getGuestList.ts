import {
  businessOperations,
  canSeeAttendee,
  compareTurkish,
  isEventDay,
  Refusal,
  summaryOf,
} from '@bahane/domain';
import { readProfiles } from '../account';
import { attendances, readVisibleEvent } from '../events';
import { operation, readAll } from '../runtime';

export const getGuestList = operation(
  businessOperations.getGuestList,
  async (backend, caller, { eventId }) => {
    const { db, clock } = backend;
    const { event, viewer } = await readVisibleEvent(backend, caller, eventId);
    if (viewer.tier !== 'business') throw new Refusal('needs-business');
    if (event.hostId !== caller.id) throw new Refusal('forbidden');

    const [seats, people] = await Promise.all([
      readAll(attendances(db).where('eventId', '==', eventId).where('isHost', '==', false)),
      readProfiles(db, event.attendeeIds),
    ]);
    const showsArrivals = isEventDay(event, clock.now());
    const guests = seats.flatMap(({ userId, joinedAt, arrival }) => {
      const person = people.get(userId);
      if (!person || !canSeeAttendee(event, person, viewer)) return [];
      return { ...summaryOf(person), joinedAt, arrival: showsArrivals ? arrival : null };
    });
    guests.sort((a, b) => compareTurkish(a.displayName, b.displayName));
    return { title: event.title, guests, unnamed: seats.length - guests.length };
  },
);
