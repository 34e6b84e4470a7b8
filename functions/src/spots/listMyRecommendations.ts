import { spotsOperations, VENUES_PER_PAGE } from '@bahane/domain';
import { operation, readAll } from '../runtime';
import { recommendations } from './collections';
import { readApprovedVenues } from './readVenues';

export const listMyRecommendations = operation(
  spotsOperations.listMyRecommendations,
  async ({ db }, caller, { after }) => {
    const own = recommendations(db)
      .where('userId', '==', caller.id)
      .orderBy('createdAt', 'desc')
      .orderBy('venueId')
      .limit(VENUES_PER_PAGE);
    const page = await readAll(after ? own.startAfter(after.at, after.id) : own);
    const tips = new Map(page.map(({ venueId, tip }) => [venueId, tip]));
    const venues = await readApprovedVenues(db, [...tips.keys()]);
    const last = page[VENUES_PER_PAGE - 1];
    return {
      recommendations: venues.map((venue) => ({ venue, tip: tips.get(venue.id) ?? null })),
      next: last ? { at: last.createdAt, id: last.venueId } : null,
    };
  },
);
