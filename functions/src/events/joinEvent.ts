import { eventsOperations, holdsSeat, isEventFull, isSmallTable, Refusal } from '@bahane/domain';
import { queueNotice } from '../notifications';
import { operation } from '../runtime';
import { changeEvent, requireScheduled } from './changeEvent';
import { noticeOf } from './notices';
import { takeSeat } from './seats';

export const joinEvent = operation(eventsOperations.joinEvent, (backend, caller, { eventId }) =>
  changeEvent(backend, caller, eventId, (change, event) => {
    requireScheduled(event, backend);
    if (holdsSeat(event, caller.id)) return event; // A retry is not a second seat.
    if (isEventFull(event)) throw new Refusal('event-full');
    if (isSmallTable(event))
      queueNotice(backend, change, [event.hostId], noticeOf('joined', event, caller));
    return takeSeat(backend, change, event, caller.id);
  }),
);
