import {
  catalogueOperations,
  fitOfCoffee,
  INACTIVE_AFTER,
  isShownToStrangers,
  MAX_COFFEE_PEOPLE,
  rankingByTaste,
  scoreCompatibility,
  summaryOf,
  tasteOfCoffee,
  type Coffee,
  type Profile,
} from '@bahane/domain';
import { orderBy } from 'es-toolkit';
import { readProfiles } from '../account';
import { findMembers } from '../matching';
import { operation, readAll, type Backend } from '../runtime';
import { blockedIdsOf } from '../safety';
import { shelfItems } from './collections';
import { readApprovedCoffee } from './readCoffee';

/** Twice what is shown, since some of their owners will be blocked, paused or hidden. */
const RECENT_LIKES = 2 * MAX_COFFEE_PEOPLE;

async function whoLikesIt(
  { db, clock }: Backend,
  viewer: Profile,
  coffeeId: string,
): Promise<Profile[]> {
  const inCity = shelfItems(db)
    .where('coffeeId', '==', coffeeId)
    .where('cityId', '==', viewer.cityId);
  const [likes, blockedIds] = await Promise.all([
    readAll(inCity.where('liked', '==', true).orderBy('touchedAt', 'desc').limit(RECENT_LIKES)),
    blockedIdsOf(db, viewer.id),
  ]);
  const ids = likes
    .map(({ memberId }) => memberId)
    .filter((id) => id !== viewer.id && !blockedIds.has(id));
  return [...(await readProfiles(db, ids)).values()].filter(
    (liker) => isShownToStrangers(liker) && clock.now() - liker.lastActiveAt < INACTIVE_AFTER,
  );
}

/** Fills the list with members whose taste it fits, those most like the viewer first. */
async function whomItFits(
  backend: Backend,
  viewer: Profile,
  coffee: Coffee,
  listed: Profile[],
): Promise<Profile[]> {
  const limit = MAX_COFFEE_PEOPLE - listed.length;
  if (limit <= 0 || tasteOfCoffee(coffee).tasteNotes.length === 0) return [];
  const ranking = rankingByTaste((taste) =>
    fitOfCoffee(coffee, taste.tasteNotes)?.verdict === 'good'
      ? scoreCompatibility(viewer, taste, backend.clock.now()).total
      : null,
  );
  return (
    await findMembers(backend, viewer, { ranking, limit, leaveOut: listed.map(({ id }) => id) })
  ).members;
}

export const listCoffeePeople = operation(
  catalogueOperations.listCoffeePeople,
  async (backend, caller, { coffeeId }) => {
    const [coffee, likers] = await Promise.all([
      readApprovedCoffee(backend.db, coffeeId),
      whoLikesIt(backend, caller, coffeeId),
    ]);
    const people = [...likers, ...(await whomItFits(backend, caller, coffee, likers))].map(
      (profile) => ({
        member: summaryOf(profile),
        score: scoreCompatibility(caller, profile, backend.clock.now()).total,
        likesIt: likers.includes(profile),
      }),
    );
    return orderBy(people, ['likesIt', 'score'], ['desc', 'desc']).slice(0, MAX_COFFEE_PEOPLE);
  },
);
