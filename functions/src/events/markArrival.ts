import { eventsOperations, holdsSeat, isEventDay, isSmallTable, Refusal } from '@bahane/domain';
import { without } from 'es-toolkit';
import { queueNotice } from '../notifications';
import { operation } from '../runtime';
import { changeEvent } from './changeEvent';
import { attendanceOf } from './collections';
import { noticeOf } from './notices';

export const markArrival = operation(
  eventsOperations.markArrival,
  async (backend, caller, { eventId, arrival }) => {
    await changeEvent(backend, caller, eventId, async (change, event) => {
      if (!holdsSeat(event, caller.id)) throw new Refusal('forbidden');
      if (!isEventDay(event, backend.clock.now())) throw new Refusal('not-event-day');
      const seat = attendanceOf(backend.db, eventId, caller.id);
      if ((await change.read(seat))?.arrival === arrival) return event;

      change.update(seat, { arrival });
      if (arrival && isSmallTable(event)) {
        const others = without(event.attendeeIds, caller.id);
        queueNotice(backend, change, others, noticeOf(arrival, event, caller));
      }
      return { ...event }; // A new revision, so that the others' screens show the mark.
    });
  },
);
