import { eventsOperations, holdsSeat, isSmallTable, Refusal } from '@bahane/domain';
import { queueNotice } from '../notifications';
import { operation } from '../runtime';
import { changeEvent, requireScheduled } from './changeEvent';
import { noticeOf } from './notices';
import { freeSeat } from './seats';

export const leaveEvent = operation(eventsOperations.leaveEvent, (backend, caller, { eventId }) =>
  changeEvent(backend, caller, eventId, (change, event) => {
    if (event.hostId === caller.id) throw new Refusal('host-cannot-leave');
    requireScheduled(event, backend);
    if (!holdsSeat(event, caller.id)) return event;
    if (isSmallTable(event))
      queueNotice(backend, change, [event.hostId], noticeOf('left', event, caller));
    return freeSeat(backend, change, event, caller.id);
  }),
);
