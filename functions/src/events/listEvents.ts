import { eventsOperations, passesEventFilter } from '@bahane/domain';
import { operation } from '../runtime';
import { eventsAround, readPage } from './queries';
import { readViewer } from './viewer';

export const listEvents = operation(
  eventsOperations.listEvents,
  async (backend, caller, search) => {
    const now = backend.clock.now();
    const query = eventsAround(backend.db, search, (cells) => [...cells, caller.id], now);
    return readPage(query, {
      viewer: await readViewer(backend, caller),
      now,
      accepts: (event) => passesEventFilter(event, search, now),
    });
  },
);
