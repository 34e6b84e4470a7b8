import { eventsOperations, holdsSeat, Refusal } from '@bahane/domain';
import { queueNotice } from '../notifications';
import { operation } from '../runtime';
import { changeEvent, requireHost, requireScheduled } from './changeEvent';
import { noticeOf } from './notices';
import { freeSeat } from './seats';

export const removeAttendee = operation(
  eventsOperations.removeAttendee,
  (backend, caller, { eventId, memberId }) =>
    changeEvent(backend, caller, eventId, (change, event) => {
      requireHost(event, caller);
      requireScheduled(event, backend);
      if (memberId === caller.id) throw new Refusal('host-cannot-leave');
      if (!holdsSeat(event, memberId)) return event;

      // The event is hidden from them from now on, so their push opens the list.
      queueNotice(backend, change, [memberId], { ...noticeOf('removed', event), path: '/events' });
      return freeSeat(
        backend,
        change,
        { ...event, removedIds: [...event.removedIds, memberId] },
        memberId,
      );
    }),
);
