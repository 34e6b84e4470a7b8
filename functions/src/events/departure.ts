import { holdsSeat, type CoffeeEvent } from '@bahane/domain';
import { changeEach, type Backend, type Change, type ProfileChange } from '../runtime';
import { callOff } from './cancelEvent';
import { endingAfter, eventsOfMember } from './queries';
import { freeSeat } from './seats';
import { writeEvent } from './writeEvent';

/** So that no number of events can make a suspension too large to commit. */
const EVENTS_IN_THE_COMMIT = 25;

/** A member who is suspended or deleted hosts nothing and holds no seat from that moment. */
export async function vacateEvents(
  backend: Backend,
  change: Change,
  { before, after }: ProfileChange,
): Promise<void> {
  if (before?.status !== 'active' || after.status === 'active') return;

  async function vacate(within: Change, event: CoffeeEvent | undefined) {
    if (event?.status !== 'scheduled' || !holdsSeat(event, after.id)) return;
    if (event.hostId === after.id) writeEvent(within, callOff(backend, within, event));
    else writeEvent(within, await freeSeat(backend, within, event, after.id));
  }

  const upcoming = endingAfter(eventsOfMember(backend.db, after.id), backend.clock.now());
  const soonest = await upcoming.limit(EVENTS_IN_THE_COMMIT).get();
  for (const { ref } of soonest.docs) await vacate(change, await change.read(ref));
  // The rest, and any seat that was taken since the query.
  change.afterCommit(() => changeEach(upcoming, vacate));
}
