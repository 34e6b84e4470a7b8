import {
  isShownToStrangers,
  recommendationIdOf,
  spotsOperations,
  summaryOf,
  TIPS_PER_PAGE,
  type Profile,
  type Tip,
} from '@bahane/domain';
import { readProfiles } from '../account';
import { operation, readAll } from '../runtime';
import { blockedIdsOf } from '../safety';
import { recommendations } from './collections';

export const listTips = operation(
  spotsOperations.listTips,
  async ({ db }, caller, { venueId, before }) => {
    const page = await readAll(
      recommendations(db)
        .where('venueId', '==', venueId)
        .where('tippedAt', '<', before ?? Number.MAX_SAFE_INTEGER)
        .orderBy('tippedAt', 'desc')
        .limit(TIPS_PER_PAGE),
    );
    const [authors, blockedIds] = await Promise.all([
      readProfiles(
        db,
        page.map(({ userId }) => userId),
      ),
      blockedIdsOf(db, caller.id),
    ]);
    const isVisible = (author: Profile) =>
      author.id === caller.id || (isShownToStrangers(author) && !blockedIds.has(author.id));

    const tips = page.flatMap(({ userId, tip, tippedAt }): Tip[] => {
      const author = authors.get(userId);
      if (!author || !isVisible(author) || !tip || !tippedAt) return [];
      return [
        {
          id: recommendationIdOf(venueId, userId),
          author: { ...summaryOf(author), isBarista: author.isBarista },
          text: tip,
          writtenAt: tippedAt,
        },
      ];
    });
    // The cursor is only a time: the last tip may be of someone whom the caller must not learn of.
    return { tips, next: page[TIPS_PER_PAGE - 1]?.tippedAt ?? null };
  },
);
