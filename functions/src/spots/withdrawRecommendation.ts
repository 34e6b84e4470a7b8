import { recommendationIdOf, spotsOperations } from '@bahane/domain';
import { operation } from '../runtime';
import { recommendations } from './collections';
import { recount } from './recount';

export const withdrawRecommendation = operation(
  spotsOperations.withdrawRecommendation,
  async ({ db }, caller, { venueId }) => {
    await recommendations(db).doc(recommendationIdOf(venueId, caller.id)).delete();
    await recount(db, venueId);
  },
);
