import { eventsOperations, Refusal, type CoffeeEvent, type EventFields } from '@bahane/domain';
import { isEqual, without } from 'es-toolkit';
import { queueNotice } from '../notifications';
import { operation, type Backend, type Change } from '../runtime';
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

/** The event with its host's new fields. Attendees hear of a new time or place. */
export async function replan(
  backend: Backend,
  change: Change,
  before: CoffeeEvent,
  fields: EventFields,
): Promise<CoffeeEvent> {
  const { id: eventId, hostId, attendeeIds } = before;
  const taken = attendeeIds.length;
  if (fields.capacity < taken) throw new Refusal('seats-already-taken', { taken });

  const after = { ...before, ...(await planOf(backend, hostId, fields, before)) };
  if (!isEqual(whenAndWhere(before), whenAndWhere(after))) {
    queueNotice(backend, change, without(attendeeIds, hostId), noticeOf('moved', after));
  }
  if (after.venueId !== before.venueId) {
    for (const id of attendeeIds) {
      change.update(attendanceOf(backend.db, eventId, id), { venueId: after.venueId });
    }
  }
  await announceOpenSeat(backend, change, { before, after });
  return after;
}

export const editEvent = operation(
  eventsOperations.editEvent,
  (backend, host, { eventId, ...fields }) =>
    changeEvent(backend, host, eventId, (change, before) => {
      requireHost(before, host);
      requireScheduled(before, backend);
      if (before.isCoffeeNow) throw new Refusal('forbidden');
      return replan(backend, change, before, fields);
    }),
);
