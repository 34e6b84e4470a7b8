import {
  coffeeNowAsEvent,
  eventsOperations,
  eventStatusAt,
  eventSummaryFor,
  Refusal,
  type CoffeeEvent,
  type CoffeeNowFields,
} from '@bahane/domain';
import { isEqual } from 'es-toolkit';
import { commitIfUnchanged, operation, type Backend, type Change } from '../runtime';
import { alertNeighbours } from './alertNeighbours';
import { coffeeNowHosts, events } from './collections';
import { replan } from './editEvent';
import { eventIdFor, newEvent, planOf } from './plan';
import { takeSeat } from './seats';
import { writeEvent } from './writeEvent';

/** A retry brings whatever the host has changed since the try whose reply was lost. */
async function amend(
  backend: Backend,
  change: Change,
  table: CoffeeEvent,
  fields: CoffeeNowFields,
) {
  if (eventStatusAt(table, backend.clock.now()) !== 'scheduled') return table;
  const amended = await replan(backend, change, table, coffeeNowAsEvent(fields, table.createdAt));
  return isEqual(amended, table) ? table : writeEvent(change, amended);
}

export const hostCoffeeNow = operation(
  eventsOperations.hostCoffeeNow,
  async (backend, host, { clientId, ...fields }) => {
    const { db, clock } = backend;
    const id = eventIdFor(backend, host.id, clientId);
    const event = await commitIfUnchanged(db, async (change) => {
      const fromEarlierTry = await change.read(events(db).doc(id));
      if (fromEarlierTry) return amend(backend, change, fromEarlierTry, fields);

      const lock = coffeeNowHosts(db).doc(host.id);
      const latestId = (await change.read(lock))?.eventId;
      const latest = latestId && (await change.read(events(db).doc(latestId)));
      if (latest && eventStatusAt(latest, clock.now()) === 'scheduled') {
        throw new Refusal('already-hosting', { eventId: latest.id });
      }
      change.set(lock, { eventId: id });

      const createdAt = clock.now();
      const plan = await planOf(backend, host.id, coffeeNowAsEvent(fields, createdAt));
      const empty = newEvent(backend, { ...plan, id, hostId: host.id, isCoffeeNow: true });
      const hosted = await takeSeat(backend, change, { ...empty, createdAt }, host.id);
      await alertNeighbours(backend, change, hosted, host);
      return writeEvent(change, hosted);
    });
    return eventSummaryFor(host.id, event, clock.now());
  },
);
