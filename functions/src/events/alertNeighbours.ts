import {
  COFFEE_NOW_ALERTS,
  isQuietHour,
  istanbulDay,
  scoreCompatibility,
  type CoffeeEvent,
  type Profile,
} from '@bahane/domain';
import { filterAsync, orderBy } from 'es-toolkit';
import { alertSubscribersNear, queueNotice } from '../notifications';
import type { Backend, Change } from '../runtime';
import { blockedIdsOf } from '../safety';
import { coffeeNowAlerts } from './collections';
import { noticeOf } from './notices';

const { minScore, perMeetup, perMemberPerDay } = COFFEE_NOW_ALERTS;

/** Counts one more alert for the member today, unless they have had their share. */
async function spendAlert(
  { db, clock }: Backend,
  change: Change,
  memberId: string,
): Promise<boolean> {
  const ref = coffeeNowAlerts(db).doc(memberId);
  const day = istanbulDay(clock.now());
  const sent = await change.read(ref);
  const count = sent?.day === day ? sent.count : 0;
  if (count >= perMemberPerDay) return false;
  change.set(ref, { day, count: count + 1 });
  return true;
}

/** Tells the most compatible members near a new Coffee now, of those who asked to be told. */
export async function alertNeighbours(
  backend: Backend,
  change: Change,
  event: CoffeeEvent,
  host: Profile,
): Promise<void> {
  const now = backend.clock.now();
  if (isQuietHour(now)) return;

  const [neighbours, blockedIds] = await Promise.all([
    alertSubscribersNear(backend.db, event.place.position),
    // Nothing else can hide a public table at which only its host sits yet.
    blockedIdsOf(backend.db, host.id),
  ]);
  const compatible = neighbours
    .map((member) => ({ id: member.id, score: scoreCompatibility(host, member, now).total }))
    .filter(({ id, score }) => id !== host.id && !blockedIds.has(id) && score >= minScore);
  const candidateIds = orderBy(compatible, ['score'], ['desc']).map(({ id }) => id);

  const chosenIds: string[] = [];
  while (candidateIds.length > 0 && chosenIds.length < perMeetup) {
    const nextIds = candidateIds.splice(0, perMeetup - chosenIds.length);
    chosenIds.push(...(await filterAsync(nextIds, (id) => spendAlert(backend, change, id))));
  }
  queueNotice(backend, change, chosenIds, noticeOf('coffeeNow', event, host));
}
