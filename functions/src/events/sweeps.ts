import { reminderDueAt, type CoffeeEvent } from '@bahane/domain';
import { difference, forEachAsync } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { queueNotice } from '../notifications';
import { commitIfUnchanged, pagesOf, type Change, type Job } from '../runtime';
import { attendanceOf, events, type StoredEvent } from './collections';
import { noticeOf } from './notices';
import { dropSeatAlerts } from './seats';
import { storedEventOf } from './writeEvent';

const EVENTS_AT_ONCE = 20;

/** Each event is decided in a commit of its own, so of two overlapping sweeps only one acts. */
async function sweep(
  due: Query<StoredEvent, StoredEvent>,
  decide: (change: Change, event: CoffeeEvent) => CoffeeEvent | null,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const page of pagesOf(due)) {
    await forEachAsync(
      page,
      ({ ref }) =>
        commitIfUnchanged(due.firestore, async (change) => {
          const before = await change.read(ref);
          const after = before && decide(change, before);
          if (after) change.set(ref, storedEventOf(after));
        }).catch((error: unknown) => void errors.push(error)),
      { concurrency: EVENTS_AT_ONCE },
    );
  }
  if (errors.length > 0) throw new AggregateError(errors, 'Some events wait for the next sweep');
}

export const sendReminders: Job = (backend) => {
  const { db, clock } = backend;
  const now = clock.now();
  return sweep(events(db).where('remindAt', '<=', now), (change, event) => {
    if ((reminderDueAt(event) ?? Infinity) > now || event.endsAt <= now) return null;

    const owedIds = difference(event.attendeeIds, event.remindedIds);
    for (const id of owedIds) change.update(attendanceOf(db, event.id, id), { reminderSent: true });
    queueNotice(
      backend,
      change,
      owedIds,
      noticeOf(event.startsAt > now ? 'soon' : 'underWay', event),
    );
    return { ...event, remindedIds: [...event.remindedIds, ...owedIds] };
  });
};

export const endEvents: Job = ({ db, clock }) => {
  const now = clock.now();
  const over = events(db).where('status', '==', 'scheduled').where('endsAt', '<=', now);
  return sweep(over, (change, event) => {
    if (event.status !== 'scheduled' || event.endsAt > now) return null;
    dropSeatAlerts(change, event.id);
    return { ...event, status: 'ended' };
  });
};
