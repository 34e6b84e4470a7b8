import { intersection } from 'es-toolkit/array/intersection';
import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';
import { freshMood, type Profile, type Taste } from '../../account';
import { istanbulDay } from '../../kernel';
import { DISTANCE_BANDS } from '../../places';
import { memberDistance } from '../card';
import type { DeckFilters } from '../filters';
import { SCORE_WEIGHTS, scoreCompatibility } from '../score';
import {
  isBaristaGroup,
  isRecentlyActive,
  lotIn,
  ROSTER_LOTS,
  rosterListingOf,
  signatureIn,
  tasteOfSignature,
  type RosterListing,
} from './listing';
import { scatter } from './scatter';

/** How a search orders members. Scores are whole numbers, and null leaves a member out. */
export interface MemberRanking {
  /** The most that anyone in this group can score. */
  ceiling(group: number): number | null;
  score(listing: RosterListing): number | null;
}

export function rankingByTaste(rate: (taste: Taste) => number | null): MemberRanking {
  const rateOnce = memoize((signature: number) => rate(tasteOfSignature(signature)));
  const ceiling = (group: number) => rateOnce(signatureIn(group));
  return { ceiling, score: ({ group }) => ceiling(group) };
}

function isWithinReach(viewer: Profile, listing: RosterListing, { within }: DeckFilters) {
  if (!within) return true;
  const distance = memberDistance(viewer, listing);
  return (
    distance !== null && DISTANCE_BANDS.indexOf(distance.band) <= DISTANCE_BANDS.indexOf(within)
  );
}

export function deckRanking(viewer: Profile, filters: DeckFilters, now: number): MemberRanking {
  const byTaste = rankingByTaste((taste) =>
    filters.methods.length === 0 || intersection(filters.methods, taste.methods).length > 0
      ? scoreCompatibility(viewer, taste, now).total
      : null,
  );
  const ownMood = freshMood(viewer, now);

  function total(group: number, mood: Profile['mood']) {
    const forTaste = byTaste.ceiling(group);
    if (forTaste === null || (filters.baristasOnly && !isBaristaGroup(group))) return null;
    const score = forTaste + (ownMood && mood === ownMood ? SCORE_WEIGHTS.mood : 0);
    return score >= filters.minScore ? score : null;
  }

  return {
    ceiling: (group) => total(group, filters.mood ?? ownMood),
    score(listing) {
      const mood = freshMood(listing, now);
      if (filters.mood && mood !== filters.mood) return null;
      return isWithinReach(viewer, listing, filters) ? total(listing.group, mood) : null;
    },
  };
}

/**
 * Turns scores into ranks, lowest first and Infinity for those left out. Equal scores are shuffled
 * anew for each viewer and day, lot by lot, so that the first of a crowded taste lie on few sheets.
 */
export function ranksFor(viewerId: string, ranking: MemberRanking, now: number) {
  const seed = `${viewerId} ${istanbulDay(now)}`;
  const lots = range(ROSTER_LOTS).sort((a, b) => scatter(a, seed) - scatter(b, seed));
  const rankAt = (score: number | null, group: number) =>
    score === null ? Infinity : lots.indexOf(lotIn(group)) - score * ROSTER_LOTS;
  return {
    bestIn: (group: number) => rankAt(ranking.ceiling(group), group),
    of(listing: RosterListing) {
      const rank = rankAt(ranking.score(listing), listing.group);
      return rank === Infinity ? rank : rank + scatter(listing.id, seed);
    },
  };
}

/** Those of these members whom a search of the viewer's city would find, in its order. */
export function rankProfiles(
  viewer: Profile,
  ranking: MemberRanking,
  members: Profile[],
  now: number,
) {
  const ranks = ranksFor(viewer.id, ranking, now);
  function rankOf(member: Profile) {
    const listing = member.cityId === viewer.cityId && rosterListingOf(member);
    return listing && isRecentlyActive(listing, now) ? ranks.of(listing) : Infinity;
  }
  return members
    .filter((member) => rankOf(member) < Infinity)
    .sort((a, b) => rankOf(a) - rankOf(b));
}
