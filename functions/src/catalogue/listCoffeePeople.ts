import {
  catalogueOperations,
  isShownToStrangers,
  MAX_COFFEE_PEOPLE,
  scoreCompatibility,
  summaryOf,
  type CoffeePerson,
  type Profile,
} from '@bahane/domain';
import { orderBy } from 'es-toolkit';
import { readProfiles } from '../account';
import { operation, readAll, type Backend } from '../runtime';
import { blockedIdsOf } from '../safety';
import { shelfItems } from './collections';
import { readApprovedCoffee } from './readCoffee';

const RECENT_LIKES = 2 * MAX_COFFEE_PEOPLE;

async function whoLikesIt(
  { db, clock }: Backend,
  viewer: Profile,
  coffeeId: string,
): Promise<CoffeePerson[]> {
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
  const people = [...(await readProfiles(db, ids)).values()]
    .filter(isShownToStrangers)
    .map((profile) => ({
      member: summaryOf(profile),
      score: scoreCompatibility(viewer, profile, clock.now()).total,
      likesIt: true,
    }));
  return orderBy(people, ['score'], ['desc']);
}

export const listCoffeePeople = operation(
  catalogueOperations.listCoffeePeople,
  async (backend, caller, { coffeeId }) => {
    await readApprovedCoffee(backend.db, coffeeId);
    return (await whoLikesIt(backend, caller, coffeeId)).slice(0, MAX_COFFEE_PEOPLE);
  },
);
