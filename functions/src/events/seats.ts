import { isEventFull, type Attendance, type CoffeeEvent } from '@bahane/domain';
import { without } from 'es-toolkit';
import { queueNotice } from '../notifications';
import { deleteAll, holdCaller, readAll, type Backend, type Change } from '../runtime';
import { attendanceOf, seatAlertOf, seatAlerts } from './collections';
import { noticeOf } from './notices';
import { whoCanSee } from './viewer';

/** Any others who wait are told of the next seat. */
const MOST_ALERTED_PER_SEAT = 100;

export function newAttendance(
  { id, hostId, venueId }: CoffeeEvent,
  userId: string,
  joinedAt: number,
): Attendance {
  const isHost = userId === hostId;
  return {
    eventId: id,
    userId,
    isHost,
    hostId,
    venueId,
    joinedAt,
    reminderSent: false,
    arrival: null,
  };
}

export async function takeSeat(
  { db, clock }: Backend,
  change: Change,
  event: CoffeeEvent,
  memberId: string,
): Promise<CoffeeEvent> {
  await holdCaller(change, memberId);
  change.set(attendanceOf(db, event.id, memberId), newAttendance(event, memberId, clock.now()));
  change.delete(seatAlertOf(db, event.id, memberId));
  return { ...event, attendeeIds: [...event.attendeeIds, memberId] };
}

export async function freeSeat(
  backend: Backend,
  change: Change,
  before: CoffeeEvent,
  memberId: string,
): Promise<CoffeeEvent> {
  const after = { ...before, attendeeIds: without(before.attendeeIds, memberId) };
  change.delete(attendanceOf(backend.db, before.id, memberId));
  await announceOpenSeat(backend, change, { before, after });
  return after;
}

/** For an event that is over or gone. */
export function dropSeatAlerts(change: Change, eventId: string): void {
  change.afterCommit(() => deleteAll(seatAlerts(change.db).where('eventId', '==', eventId)));
}

/** When a full event gets room, tells those who asked. Each alert goes out once. */
export async function announceOpenSeat(
  backend: Backend,
  change: Change,
  { before, after }: Record<'before' | 'after', CoffeeEvent>,
): Promise<void> {
  if (!isEventFull(before) || isEventFull(after)) return;
  const { db } = backend;
  const alerts = await readAll(
    seatAlerts(db).where('eventId', '==', after.id).limit(MOST_ALERTED_PER_SEAT),
  );
  const waitingIds = alerts.map(({ userId }) => userId);
  for (const id of waitingIds) change.delete(seatAlertOf(db, after.id, id));
  queueNotice(
    backend,
    change,
    await whoCanSee(backend, after, waitingIds),
    noticeOf('seatOpen', after),
  );
}
