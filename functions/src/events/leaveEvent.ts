import { eventsOperations, holdsSeat, Refusal } from '@bahane/domain';
import { operation } from '../runtime';
import { changeEvent, requireScheduled } from './changeEvent';
import { freeSeat } from './seats';

export const leaveEvent = operation(eventsOperations.leaveEvent, (backend, caller, { eventId }) =>
  changeEvent(backend, caller, eventId, (change, event) => {
    if (event.hostId === caller.id) throw new Refusal('host-cannot-leave');
    requireScheduled(event, backend);
    return holdsSeat(event, caller.id) ? freeSeat(backend, change, event, caller.id) : event;
  }),
);
