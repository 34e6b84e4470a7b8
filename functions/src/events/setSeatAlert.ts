import { eventsOperations, holdsSeat, isEventFull, Refusal } from '@bahane/domain';
import { commitIfUnchanged, operation } from '../runtime';
import { requireScheduled } from './changeEvent';
import { events, seatAlertOf } from './collections';
import { readViewer, requireVisible } from './viewer';

export const setSeatAlert = operation(
  eventsOperations.setSeatAlert,
  async (backend, caller, { eventId, isOn }) => {
    const { db, clock } = backend;
    const alert = seatAlertOf(db, eventId, caller.id);
    if (!isOn) {
      await alert.delete();
      return;
    }
    const viewer = await readViewer(backend, caller);
    await commitIfUnchanged(db, async (change) => {
      const event = requireVisible(await change.hold(events(db).doc(eventId)), viewer, clock.now());
      requireScheduled(event, backend);
      if (holdsSeat(event, caller.id)) return;
      if (!isEventFull(event)) throw new Refusal('seat-is-free');
      change.set(alert, { eventId, userId: caller.id });
    });
  },
);
