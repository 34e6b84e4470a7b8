import {
  eventStatusAt,
  eventSummaryFor,
  Refusal,
  type CoffeeEvent,
  type EventSummary,
  type Profile,
} from '@bahane/domain';
import { commitIfUnchanged, type Backend, type Change } from '../runtime';
import { events } from './collections';
import { readViewer, requireVisible } from './viewer';
import { writeEvent } from './writeEvent';

/** Returns the event as it should become, or the same one to leave it. It can run more than once. */
type Decide = (change: Change, event: CoffeeEvent) => CoffeeEvent | Promise<CoffeeEvent>;

/** Changes an event that the caller can see, unless someone else changed it first. */
export async function changeEvent(
  backend: Backend,
  caller: Profile,
  eventId: string,
  decide: Decide,
): Promise<EventSummary> {
  const { db, clock } = backend;
  const viewer = await readViewer(backend, caller);
  const event = await commitIfUnchanged(db, async (change) => {
    const before = requireVisible(await change.read(events(db).doc(eventId)), viewer, clock.now());
    const after = await decide(change, before);
    return after === before ? before : writeEvent(change, after);
  });
  return eventSummaryFor(caller.id, event, clock.now());
}

export function requireHost(event: CoffeeEvent, caller: Profile): void {
  if (event.hostId !== caller.id) throw new Refusal('forbidden');
}

export function requireScheduled(event: CoffeeEvent, { clock }: Backend): void {
  if (eventStatusAt(event, clock.now()) !== 'scheduled') throw new Refusal('event-over');
}
