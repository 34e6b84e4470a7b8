import { eventsOperations, Refusal } from '@bahane/domain';
import { queueNotice } from '../notifications';
import { operation } from '../runtime';
import { changeEvent, requireHost, requireScheduled } from './changeEvent';
import { noticeOf } from './notices';
import { freeSeat } from './seats';
import { aliasAt } from './viewer';

export const removeAttendee = operation(
  eventsOperations.removeAttendee,
  (backend, caller, { eventId, memberId }) =>
    changeEvent(backend, caller, eventId, (change, event) => {
      requireHost(event, caller);
      requireScheduled(event, backend);
      const guestId = event.attendeeIds.find(
        (id) => id === memberId || aliasAt(backend, event, id) === memberId,
      );
      if (guestId === caller.id) throw new Refusal('host-cannot-leave');
      if (!guestId) return event;

      // The event is hidden from them from now on, so their push opens the list.
      queueNotice(backend, change, [guestId], { ...noticeOf('removed', event), path: '/events' });
      return freeSeat(
        backend,
        change,
        { ...event, removedIds: [...event.removedIds, guestId] },
        guestId,
      );
    }),
);
