import {
  businessOperations,
  holdingKey,
  istanbulDay,
  traitsOf,
  VISIT_LIFETIME,
  type Holding,
  type Profile,
} from '@bahane/domain';
import { operation, purgedAt } from '../runtime';
import { visitorOf, type Visitor } from './collections';
import { readListedPage } from './ownership';

/** A member's record after a view at `now`, without the days that no longer count. */
export function visitorAfterView(
  holding: Holding,
  member: Profile,
  now: number,
  daysBefore: string[],
): Visitor {
  const lapsedDay = istanbulDay(now - VISIT_LIFETIME);
  return {
    holdingKey: holdingKey(holding),
    memberId: member.id,
    days: [...daysBefore.filter((day) => day > lapsedDay), istanbulDay(now)],
    lastSeenAt: now,
    traits: traitsOf(member, now),
    ...purgedAt(now + VISIT_LIFETIME),
  };
}

export const recordView = operation(
  businessOperations.recordView,
  async ({ db, clock }, caller, holding) => {
    const now = clock.now();
    const ref = visitorOf(db, holding, caller.id);
    const days = (await ref.get()).data()?.days ?? [];
    if (days.includes(istanbulDay(now))) return;

    // Where nobody would read the figures, nothing is kept.
    const ownerId = (await readListedPage(db, holding))?.ownerId;
    if (ownerId && ownerId !== caller.id)
      await ref.set(visitorAfterView(holding, caller, now, days));
  },
);
