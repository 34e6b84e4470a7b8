import { eventsOperations, eventSummaryFor, holdsSeat } from '@bahane/domain';
import { operation, profiles } from '../runtime';
import { attendanceOf, seatAlertOf } from './collections';
import { personAt, readVisibleEvent } from './viewer';

export const getEvent = operation(
  eventsOperations.getEvent,
  async (backend, caller, { eventId }) => {
    const { db, clock } = backend;
    const { event, viewer } = await readVisibleEvent(backend, caller, eventId);
    const isSeated = holdsSeat(event, caller.id);
    const [host, attendance, alert] = await Promise.all([
      profiles(db).doc(event.hostId).get(),
      isSeated ? attendanceOf(db, eventId, caller.id).get() : null,
      isSeated ? null : seatAlertOf(db, eventId, caller.id).get(),
    ]);
    return {
      event: eventSummaryFor(caller.id, event, clock.now()),
      host: personAt(event, host.data(), viewer, clock.now()),
      ownArrival: attendance?.data()?.arrival ?? null,
      awaitsSeat: alert?.exists ?? false,
      inviteeIds: event.hostId === caller.id ? event.inviteeIds : [],
    };
  },
);
