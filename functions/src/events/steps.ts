import { canSeeEvent, eventStatusAt, eventSummaryFor, holdsSeat } from '@bahane/domain';
import { compact, mapValues, omit, pick, without } from 'es-toolkit';
import {
  commitIfUnchanged,
  deleteAll,
  pagesOf,
  readAll,
  type Backend,
  type Change,
  type ReportTarget,
  type Steps,
} from '../runtime';
import { callOff } from './cancelEvent';
import {
  attendanceOf,
  attendances,
  coffeeNowAlerts,
  coffeeNowHosts,
  events,
  eventSeats,
  seatAlerts,
  type StoredEvent,
} from './collections';
import { endingAfter, eventsOfMember } from './queries';
import { dropSeatAlerts, freeSeat } from './seats';
import { readViewer } from './viewer';
import { writeEvent } from './writeEvent';

function deleteEvent(change: Change, { id, seatsKey, attendeeIds }: StoredEvent): void {
  const { db } = change;
  change.delete(events(db).doc(id));
  change.delete(eventSeats(db).doc(seatsKey));
  for (const memberId of attendeeIds) change.delete(attendanceOf(db, id, memberId));
  dropSeatAlerts(change, id);
}

function eraseFromEvent({ db }: Backend, eventId: string, memberId: string): Promise<void> {
  return commitIfUnchanged(db, async (change) => {
    const event = await change.read(events(db).doc(eventId));
    if (!event) return;
    if (event.hostId === memberId) return deleteEvent(change, event);
    const lists = pick(event, ['attendeeIds', 'inviteeIds', 'removedIds', 'remindedIds']);
    change.delete(attendanceOf(db, eventId, memberId));
    writeEvent(change, { ...event, ...mapValues(lists, (ids) => without(ids, memberId)) });
  });
}

const reportedEvent: ReportTarget = {
  async capture(backend, eventId, reporter) {
    const event = (await events(backend.db).doc(eventId).get()).data();
    if (!event || !canSeeEvent(event, await readViewer(backend, reporter), backend.clock.now()))
      return null;
    const text = compact([event.title, event.place.name, event.description, event.ticketNote]).join(
      '\n',
    );
    return { authorId: event.hostId, text };
  },
  remove: (backend, eventId) =>
    commitIfUnchanged(backend.db, async (change) => {
      const event = await change.read(events(backend.db).doc(eventId));
      if (!event) return;
      // Its title may be what was reported, so attendees are told by its place.
      const untitled = { ...event, title: event.place.address };
      if (eventStatusAt(event, backend.clock.now()) === 'scheduled')
        callOff(backend, change, untitled);
      deleteEvent(change, event);
    }),
};

export const steps: Steps = {
  /** A member who is suspended or deleted hosts nothing and holds no seat from that moment. */
  async profileChanged(backend, change, { before, after }) {
    if (before?.status !== 'active' || after.status === 'active') return;
    const upcoming = await endingAfter(
      eventsOfMember(backend.db, after.id),
      backend.clock.now(),
    ).get();
    for (const { ref } of upcoming.docs) {
      const event = await change.read(ref);
      if (event?.status !== 'scheduled' || !holdsSeat(event, after.id)) continue;
      const isHost = event.hostId === after.id;
      writeEvent(
        change,
        isHost ? callOff(backend, change, event) : await freeSeat(backend, change, event, after.id),
      );
    }
  },

  async erase(backend, memberId) {
    const { db } = backend;
    for await (const page of pagesOf(eventsOfMember(db, memberId))) {
      await Promise.all(page.map(({ id }) => eraseFromEvent(backend, id, memberId)));
    }
    await deleteAll(seatAlerts(db).where('userId', '==', memberId));
    await coffeeNowHosts(db).doc(memberId).delete();
    await coffeeNowAlerts(db).doc(memberId).delete();
  },

  async exportData({ db, clock }, memberId) {
    const [known, seats, alerts] = await Promise.all([
      readAll(eventsOfMember(db, memberId)),
      readAll(attendances(db).where('userId', '==', memberId)),
      readAll(seatAlerts(db).where('userId', '==', memberId)),
    ]);
    return {
      events: known
        .filter((event) => holdsSeat(event, memberId))
        .map((event) => eventSummaryFor(memberId, event, clock.now())),
      attendances: seats.map((seat) => omit(seat, ['hostId'])),
      seatAlerts: alerts,
    };
  },

  reportTargets: { event: reportedEvent },
};
