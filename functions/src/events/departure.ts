import { holdsSeat, isSmallTable, type CoffeeEvent } from '@bahane/domain';
import { changeEach, type Backend, type Change, type Steps } from '../runtime';
import { callOff } from './cancelEvent';
import { endingAfter, eventsOfMember } from './queries';
import { freeSeat } from './seats';
import { writeEvent } from './writeEvent';

/** So that no number of events can make a suspension or a block too large to commit. */
const EVENTS_IN_THE_COMMIT = 25;

/** Visits each coming event in which the member holds a seat. */
async function changeSeatsOf(
  { db, clock }: Backend,
  change: Change,
  memberId: string,
  decide: (within: Change, event: CoffeeEvent) => Promise<void>,
): Promise<void> {
  async function visit(within: Change, event: CoffeeEvent | undefined) {
    if (event?.status === 'scheduled' && holdsSeat(event, memberId)) await decide(within, event);
  }

  const upcoming = endingAfter(eventsOfMember(db, memberId), clock.now());
  const soonest = await upcoming.limit(EVENTS_IN_THE_COMMIT).get();
  for (const { ref } of soonest.docs) await visit(change, await change.read(ref));
  // The rest, and any seat that was taken since the query.
  change.afterCommit(() => changeEach(upcoming, visit));
}

/** A member who is suspended or deleted hosts nothing and holds no seat from that moment. */
export const vacateEvents: Steps['profileChanged'] = async (backend, change, { before, after }) => {
  if (before?.status !== 'active' || after.status === 'active') return;
  await changeSeatsOf(backend, change, after.id, async (within, event) => {
    if (event.hostId === after.id) writeEvent(within, callOff(backend, within, event));
    else writeEvent(within, await freeSeat(backend, within, event, after.id));
  });
};

/**
 * Two members in a block would sit down at one small table with no warning, since each is hidden
 * from the other. The blocker leaves, unless they are the host: a guest cannot turn another out.
 */
export const partAtSmallTables: Steps['blocked'] = (backend, change, { blockerId, blockedId }) =>
  changeSeatsOf(backend, change, blockerId, async (within, event) => {
    if (!isSmallTable(event) || !holdsSeat(event, blockedId)) return;
    const leaverId = event.hostId === blockerId ? blockedId : blockerId;
    writeEvent(within, await freeSeat(backend, within, event, leaverId));
  });
