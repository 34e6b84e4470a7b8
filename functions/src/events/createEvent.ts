import { eventsOperations, eventSummaryFor } from '@bahane/domain';
import { commitIfUnchanged, operation } from '../runtime';
import { events } from './collections';
import { inviteMatches } from './inviteToEvent';
import { eventIdFor, newEvent, planOf } from './plan';
import { takeSeat } from './seats';
import { writeEvent } from './writeEvent';

export const createEvent = operation(
  eventsOperations.createEvent,
  async (backend, host, { clientId, matchIds, ...fields }) => {
    const { db, clock } = backend;
    const id = eventIdFor(backend, host.id, clientId);
    const event = await commitIfUnchanged(db, async (change) => {
      const fromEarlierTry = await change.read(events(db).doc(id));
      if (fromEarlierTry) return fromEarlierTry;

      const plan = await planOf(backend, host.id, fields);
      const empty = newEvent(backend, { ...plan, id, hostId: host.id, isCoffeeNow: false });
      const hosted = await takeSeat(backend, change, empty, host.id);
      return writeEvent(change, await inviteMatches(backend, change, hosted, { host, matchIds }));
    });
    return eventSummaryFor(host.id, event, clock.now());
  },
);
