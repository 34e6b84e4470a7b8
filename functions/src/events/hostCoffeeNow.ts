import {
  coffeeNowAsEvent,
  eventsOperations,
  eventStatusAt,
  eventSummaryFor,
  Refusal,
} from '@bahane/domain';
import { commitIfUnchanged, operation } from '../runtime';
import { alertNeighbours } from './alertNeighbours';
import { coffeeNowHosts, events } from './collections';
import { eventIdFor, newEvent, planOf } from './plan';
import { takeSeat } from './seats';
import { writeEvent } from './writeEvent';

export const hostCoffeeNow = operation(
  eventsOperations.hostCoffeeNow,
  async (backend, host, { clientId, ...fields }) => {
    const { db, clock } = backend;
    const id = eventIdFor(backend, host.id, clientId);
    const event = await commitIfUnchanged(db, async (change) => {
      const fromEarlierTry = await change.read(events(db).doc(id));
      if (fromEarlierTry) return fromEarlierTry;

      const lock = coffeeNowHosts(db).doc(host.id);
      const latestId = (await change.read(lock))?.eventId;
      const latest = latestId && (await change.read(events(db).doc(latestId)));
      if (latest && eventStatusAt(latest, clock.now()) === 'scheduled') {
        throw new Refusal('already-hosting', { eventId: latest.id });
      }
      change.set(lock, { eventId: id });

      const plan = await planOf(backend, host.id, coffeeNowAsEvent(fields, clock.now()));
      const empty = newEvent(backend, { ...plan, id, hostId: host.id, isCoffeeNow: true });
      const hosted = await takeSeat(backend, change, empty, host.id);
      await alertNeighbours(backend, change, hosted, host);
      return writeEvent(change, hosted);
    });
    return eventSummaryFor(host.id, event, clock.now());
  },
);
