import { eventRoleOf, eventsOperations, holdsSeat } from '@bahane/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { operation } from '../runtime';
import { events } from './collections';
import { endingAfter, eventsOfMember, readPage } from './queries';
import { readViewer } from './viewer';

export const listMyEvents = operation(
  eventsOperations.listMyEvents,
  async (backend, caller, { period, hostedOnly, after }) => {
    const now = backend.clock.now();
    const viewer = await readViewer(backend, caller);
    const mine = hostedOnly
      ? events(backend.db).where('hostId', '==', caller.id)
      : eventsOfMember(backend.db, caller.id);

    if (period === 'upcoming') {
      const upcoming = endingAfter(mine, now).orderBy(FieldPath.documentId());
      const rest = after ? upcoming.startAfter(after.startsAt, after.endsAt, after.id) : upcoming;
      return readPage(rest, {
        viewer,
        now,
        accepts: (event) => eventRoleOf(event, caller.id) !== 'visitor',
      });
    }
    const past = mine
      .where('endsAt', '<=', now)
      .orderBy('endsAt', 'desc')
      .orderBy(FieldPath.documentId(), 'desc');
    const rest = after ? past.startAfter(after.endsAt, after.id) : past;
    return readPage(rest, { viewer, now, accepts: (event) => holdsSeat(event, caller.id) });
  },
);
