import { canSeeEvent, eventStatusAt, eventSummaryFor, holdsSeat } from '@bahane/domain';
import { compact, mapValues, omit, pick, without } from 'es-toolkit';
import {
  changeEach,
  commitIfUnchanged,
  deleteAll,
  exportRows,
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
import { partAtSmallTables, vacateEvents } from './departure';
import { eventsOfMember } from './queries';
import { dropSeatAlerts } from './seats';
import { readViewer } from './viewer';
import { writeEvent } from './writeEvent';

function deleteEvent(change: Change, { id, seatsKey, attendeeIds }: StoredEvent): void {
  const { db } = change;
  change.delete(events(db).doc(id));
  change.delete(eventSeats(db).doc(seatsKey));
  for (const memberId of attendeeIds) change.delete(attendanceOf(db, id, memberId));
  dropSeatAlerts(change, id);
}

function eraseFromEvent(change: Change, event: StoredEvent, memberId: string): void {
  if (event.hostId === memberId) return deleteEvent(change, event);
  const lists = pick(event, ['attendeeIds', 'inviteeIds', 'removedIds', 'remindedIds']);
  change.delete(attendanceOf(change.db, event.id, memberId));
  writeEvent(change, { ...event, ...mapValues(lists, (ids) => without(ids, memberId)) });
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
  profileChanged: vacateEvents,
  blocked: partAtSmallTables,

  async erase({ db }, memberId) {
    await changeEach(eventsOfMember(db, memberId), (change, event) =>
      eraseFromEvent(change, event, memberId),
    );
    await deleteAll(seatAlerts(db).where('userId', '==', memberId));
    await coffeeNowHosts(db).doc(memberId).delete();
    await coffeeNowAlerts(db).doc(memberId).delete();
  },

  exportData: ({ db, clock }, memberId) => ({
    events: exportRows(eventsOfMember(db, memberId), (event) =>
      holdsSeat(event, memberId) ? eventSummaryFor(memberId, event, clock.now()) : null,
    ),
    attendances: exportRows(attendances(db).where('userId', '==', memberId), (seat) =>
      omit(seat, ['hostId']),
    ),
    seatAlerts: exportRows(seatAlerts(db).where('userId', '==', memberId)),
  }),

  reportTargets: { event: reportedEvent },
};
