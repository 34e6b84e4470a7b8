import { liveSeatsOf, reminderDueAt, type CoffeeEvent } from '@bahane/domain';
import { uniq } from 'es-toolkit';
import type { Change } from '../runtime';
import { axesOf, cellsOf } from './area';
import { events, eventSeats, type StoredEvent } from './collections';

export const coffeeNowKey = (key: string) => `now:${key}`;

/** A public event is found by its cells, an invite-only one by the ids of its members. */
function listingsOf(event: CoffeeEvent): string[] {
  if (event.status !== 'scheduled') return [];
  if (event.visibility === 'inviteOnly') return uniq([...event.attendeeIds, ...event.inviteeIds]);
  const cells = cellsOf(event.place.position);
  return event.isCoffeeNow ? cells.map(coffeeNowKey) : cells;
}

export function storedEventOf(event: CoffeeEvent): StoredEvent {
  const { attendeeIds, inviteeIds, removedIds, remindedIds } = event;
  return {
    ...event,
    listedUnder: listingsOf(event),
    axes: axesOf(event.place.position),
    memberIds: uniq([...attendeeIds, ...inviteeIds, ...removedIds, ...remindedIds]),
    remindAt: reminderDueAt(event),
  };
}

/** Stores the event's next revision, and tells every screen that has it open. */
export function writeEvent(change: Change, changed: CoffeeEvent): CoffeeEvent {
  const event = { ...changed, revision: changed.revision + 1 };
  change.set(events(change.db).doc(event.id), storedEventOf(event));
  change.set(eventSeats(change.db).doc(event.seatsKey), liveSeatsOf(event));
  return event;
}
