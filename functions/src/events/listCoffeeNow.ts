import {
  COFFEE_NOW_SHOWN,
  eventsOperations,
  eventSummaryFor,
  eventWindowOf,
  holdsSeat,
  isEventFull,
  passesEventFilter,
  type CoffeeEvent,
} from '@bahane/domain';
import { partition, uniqBy } from 'es-toolkit';
import { readProfiles } from '../account';
import { operation, readAll, type Backend } from '../runtime';
import { endingAfter, eventsAround, eventsOfMember, readVisible } from './queries';
import { personAt, readViewer } from './viewer';
import { coffeeNowKey } from './writeEvent';

/** Full tables give way to open ones among about this many. */
const TABLES_CONSIDERED = 3 * COFFEE_NOW_SHOWN;

async function readOwnTables({ db, clock }: Backend, memberId: string): Promise<CoffeeEvent[]> {
  const now = clock.now();
  const { startsBy } = eventWindowOf('now', now);
  const own = await readAll(
    endingAfter(eventsOfMember(db, memberId), now).where('startsAt', '<=', startsBy),
  );
  return own.filter(
    (event) => event.isCoffeeNow && event.status === 'scheduled' && holdsSeat(event, memberId),
  );
}

export const listCoffeeNow = operation(
  eventsOperations.listCoffeeNow,
  async (backend, caller, filter) => {
    const { db, clock } = backend;
    const now = clock.now();
    const search = { ...filter, when: null };
    const isWanted = (event: CoffeeEvent) => passesEventFilter(event, search, now);
    const [viewer, own] = await Promise.all([
      readViewer(backend, caller),
      readOwnTables(backend, caller.id),
    ]);

    // Open tables end the search. The full ones that it passes are kept in case too few are open.
    const full: CoffeeEvent[] = [];
    const open = await readVisible(
      eventsAround(db, search, (cells) => cells.map(coffeeNowKey), now),
      {
        viewer,
        now,
        count: COFFEE_NOW_SHOWN,
        maxReads: TABLES_CONSIDERED,
        accepts(event) {
          if (!isWanted(event)) return false;
          if (isEventFull(event)) full.push(event);
          return !isEventFull(event);
        },
      },
    );

    const [hosted, joined] = partition(own, ({ hostId }) => hostId === caller.id);
    const ranked = [...hosted, ...joined.filter(isWanted), ...open, ...full];
    const shown = uniqBy(ranked, ({ id }) => id).slice(0, COFFEE_NOW_SHOWN);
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
