import { eventsOperations, Refusal, type CoffeeEvent } from '@bahane/domain';
import { isEqual, without } from 'es-toolkit';
import { queueNotice } from '../notifications';
import { operation } from '../runtime';
import { changeEvent, requireHost, requireScheduled } from './changeEvent';
import { attendanceOf } from './collections';
import { noticeOf } from './notices';
import { planOf } from './plan';
import { announceOpenSeat } from './seats';

const whenAndWhere = ({ startsAt, endsAt, place }: CoffeeEvent) => [
  startsAt,
  endsAt,
  place.name,
  place.position,
];

export const editEvent = operation(
  eventsOperations.editEvent,
  (backend, host, { eventId, ...fields }) =>
    changeEvent(backend, host, eventId, async (change, before) => {
      requireHost(before, host);
      requireScheduled(before, backend);
      if (before.isCoffeeNow) throw new Refusal('forbidden');
      const taken = before.attendeeIds.length;
      if (fields.capacity < taken) throw new Refusal('seats-already-taken', { taken });

      const after = { ...before, ...(await planOf(backend, host.id, fields, before)) };
      if (!isEqual(whenAndWhere(before), whenAndWhere(after))) {
        queueNotice(backend, change, without(after.attendeeIds, host.id), noticeOf('moved', after));
      }
      if (after.venueId !== before.venueId) {
        for (const id of after.attendeeIds) {
          change.update(attendanceOf(backend.db, eventId, id), { venueId: after.venueId });
        }
      }
      await announceOpenSeat(backend, change, { before, after });
      return after;
    }),
);
