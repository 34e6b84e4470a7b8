import { eventsOperations, holdsSeat, isEventDay, Refusal } from '@bahane/domain';
import { operation } from '../runtime';
import { changeEvent } from './changeEvent';
import { attendanceOf } from './collections';

export const markArrival = operation(
  eventsOperations.markArrival,
  async (backend, caller, { eventId, arrival }) => {
    await changeEvent(backend, caller, eventId, (change, event) => {
      if (!holdsSeat(event, caller.id)) throw new Refusal('forbidden');
      if (!isEventDay(event, backend.clock.now())) throw new Refusal('not-event-day');
      change.update(attendanceOf(backend.db, eventId, caller.id), { arrival });
      return { ...event }; // A new revision, so that the others' screens show the mark.
    });
  },
);
