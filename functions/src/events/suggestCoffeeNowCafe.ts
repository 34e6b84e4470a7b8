import { COFFEE_NOW_CAFE_KM, eventsOperations, MINUTE, openStateOf } from '@bahane/domain';
import { operation } from '../runtime';
import { nearestVenues } from '../spots';

export const suggestCoffeeNowCafe = operation(
  eventsOperations.suggestCoffeeNowCafe,
  async ({ db, clock }, _caller, { position, startsInMinutes }) => {
    const startsAt = clock.now() + startsInMinutes * MINUTE;
    const [nearest] = await nearestVenues(db, {
      position,
      radiusKm: COFFEE_NOW_CAFE_KM,
      limit: 1,
      accepts: ({ hours }) => openStateOf(hours, startsAt).status !== 'closed',
    });
    return nearest ?? null;
  },
);
