import { ATTENDEES_PER_PAGE, eventsOperations, holdsSeat, isEventDay } from '@bahane/domain';
import { readProfiles } from '../account';
import { operation } from '../runtime';
import { attendanceOf } from './collections';
import { aliasAt, personAt, readVisibleEvent } from './viewer';

export const listAttendees = operation(
  eventsOperations.listAttendees,
  async (backend, caller, { eventId, offset }) => {
    const { db, clock } = backend;
    const now = clock.now();
    const { event, viewer } = await readVisibleEvent(backend, caller, eventId);
    const end = offset + ATTENDEES_PER_PAGE;
    const ids = event.attendeeIds.slice(offset, end);
    const profiles = await readProfiles(db, ids);
    const people = ids.flatMap((id) => personAt(event, profiles.get(id), viewer, now) ?? []);

    // "Here" says where someone is at this moment, which is no business of a passer-by.
    const seesArrivals = holdsSeat(event, caller.id) && isEventDay(event, now);
    const attendees = await Promise.all(
      people.map(async (person) => {
        const attendance = seesArrivals ? await attendanceOf(db, eventId, person.id).get() : null;
        return {
          ...person,
          isHost: person.id === event.hostId,
          arrival: attendance?.data()?.arrival ?? null,
        };
      }),
    );
    const unseenIds = ids.filter((id) => !people.some((person) => person.id === id));
    const isHost = event.hostId === caller.id;
    const aliases = isHost ? unseenIds.map((id) => aliasAt(backend, event, id)) : [];
    return { attendees, aliases, nextOffset: event.attendeeIds.length > end ? end : null };
  },
);
