import {
  COFFEE_NOW_SHOWN,
  eventsOperations,
  eventStatusAt,
  eventSummaryFor,
  holdsSeat,
  isEventFull,
  passesEventFilter,
  type CoffeeEvent,
} from '@bahane/domain';
import { sortBy, uniqBy } from 'es-toolkit';
import { readProfiles } from '../account';
import { operation, type Backend } from '../runtime';
import { coffeeNowHosts, events } from './collections';
import { eventsAround, readVisible } from './queries';
import { personAt, readViewer } from './viewer';
import { coffeeNowKey } from './writeEvent';

/** Full tables give way to open ones among this many. */
const TABLES_CONSIDERED = 3 * COFFEE_NOW_SHOWN;

async function readHosted({ db, clock }: Backend, hostId: string): Promise<CoffeeEvent[]> {
  const latest = (await coffeeNowHosts(db).doc(hostId).get()).data();
  const event = latest && (await events(db).doc(latest.eventId).get()).data();
  return event && eventStatusAt(event, clock.now()) === 'scheduled' ? [event] : [];
}

export const listCoffeeNow = operation(
  eventsOperations.listCoffeeNow,
  async (backend, caller, filter) => {
    const { db, clock } = backend;
    const now = clock.now();
    const search = { ...filter, when: null };
    const [viewer, hosted] = await Promise.all([
      readViewer(backend, caller),
      readHosted(backend, caller.id),
    ]);
    const nearby = await readVisible(
      eventsAround(db, search, (cells) => cells.map(coffeeNowKey), now),
      {
        viewer,
        now,
        count: TABLES_CONSIDERED,
        accepts: (event) => passesEventFilter(event, search, now),
      },
    );

    const openFirst = sortBy(nearby, [(event) => !holdsSeat(event, caller.id), isEventFull]);
    const shown = uniqBy([...hosted, ...openFirst], ({ id }) => id).slice(0, COFFEE_NOW_SHOWN);
    const hosts = await readProfiles(
      db,
      shown.map(({ hostId }) => hostId),
    );
    return shown.map((event) => ({
      event: eventSummaryFor(caller.id, event, now),
      host: personAt(event, hosts.get(event.hostId), viewer, now),
    }));
  },
);
