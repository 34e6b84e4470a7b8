import { recommendationIdOf, Refusal, spotsOperations } from '@bahane/domain';
import { operation } from '../runtime';
import { recommendations } from './collections';
import { readApprovedVenue } from './readVenues';
import { recount } from './recount';

export const recommendVenue = operation(
  spotsOperations.recommendVenue,
  async ({ db, clock }, caller, { venueId, tip }) => {
    const venue = await readApprovedVenue(db, venueId);
    if (!venue) throw new Refusal('not-found');
    if (venue.ownerId === caller.id) throw new Refusal('own-venue');

    const ref = recommendations(db).doc(recommendationIdOf(venueId, caller.id));
    const before = (await ref.get()).data();
    const tippedAt = before?.tip === tip ? before.tippedAt : clock.now();
    await ref.set({
      venueId,
      userId: caller.id,
      ...(tip ? { tip, tippedAt } : { tip: null, tippedAt: null }),
      createdAt: before?.createdAt ?? clock.now(),
    });
    await recount(db, venueId);
  },
);
