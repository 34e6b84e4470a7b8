import { eventsOperations, type CoffeeEvent } from '@bahane/domain';
import { without } from 'es-toolkit';
import { queueNotice } from '../notifications';
import { operation, type Backend, type Change } from '../runtime';
import { changeEvent, requireHost, requireScheduled } from './changeEvent';
import { noticeOf } from './notices';
import { dropSeatAlerts } from './seats';

export function callOff(backend: Backend, change: Change, event: CoffeeEvent): CoffeeEvent {
  queueNotice(
    backend,
    change,
    without(event.attendeeIds, event.hostId),
    noticeOf('cancelled', event),
  );
  dropSeatAlerts(change, event.id);
  return { ...event, status: 'cancelled' };
}

export const cancelEvent = operation(eventsOperations.cancelEvent, (backend, caller, { eventId }) =>
  changeEvent(backend, caller, eventId, (change, event) => {
    requireHost(event, caller);
    if (event.status === 'cancelled') return event;
    requireScheduled(event, backend);
    return callOff(backend, change, event);
  }),
);
