import {
  afterDealing,
  countDeckFilters,
  DECK_PAGE_SIZE,
  deckRanking,
  FREE_HAND_SIZE,
  freeProfilesLeft,
  matchingOperations,
  memberCardOf,
  rankProfiles,
  Refusal,
  usesPremiumFilters,
  type DeckEnd,
  type DeckFilters,
  type MemberSearch,
  type Profile,
} from '@bahane/domain';
import { difference, dropRightWhile } from 'es-toolkit';
import { readProfiles } from '../account';
import { commitIfUnchanged, operation, type Backend } from '../runtime';
import { blockedIdsOf } from '../safety';
import { isUnlimited, readUsage, saveUsage } from './allowance';
import { tiedIdsOf } from './pair';
import { searchCity } from './roster/findMembers';
import { readSkips } from './skipList';

type DeckSearch = MemberSearch & { leaveOut: string[] };

export const dealCards = operation(
  matchingOperations.dealCards,
  async (backend, caller, { filters, holding, swiped, cursor }) => {
    if (caller.paused) return { cards: [], reserve: null, end: 'paused' as const, cursor: [] };
    const [unlimited, blocked, tied, skipped] = await Promise.all([
      isUnlimited(backend, caller.id),
      blockedIdsOf(backend.db, caller.id),
      tiedIdsOf(backend, caller.id),
      readSkips(backend, caller.id),
    ]);
    if (!unlimited && usesPremiumFilters(filters)) throw new Refusal('premium-filters');

    const now = backend.clock.now();
    const search = {
      ranking: deckRanking(caller, filters, now),
      limit: unlimited ? DECK_PAGE_SIZE : Math.max(0, FREE_HAND_SIZE - holding.length),
      leaveOut: [...blocked, ...tied, ...skipped.keys(), ...holding, ...swiped],
      cursor,
    };
    const dealt = unlimited
      ? { ...(await searchCity(backend, caller, search)), reserve: null }
      : await dealFromAllowance(backend, caller, search);
    return {
      cards: dealt.members.map((member) => memberCardOf(member, caller, now)),
      reserve: dealt.reserve,
      end: endOf(dealt, filters),
      cursor: dealt.cursor,
    };
  },
);

/** Cards that were dealt today and never swiped are paid for, so they stay due even at the limit. */
function dealFromAllowance(backend: Backend, viewer: Profile, search: DeckSearch) {
  return commitIfUnchanged(backend.db, async (change) => {
    const before = await readUsage(backend, change, viewer.id);
    const [paid, fresh] = await Promise.all([
      readProfiles(backend.db, difference(before.dealtIds, search.leaveOut)),
      searchCity(backend, viewer, {
        ...search,
        limit: Math.min(search.limit, freeProfilesLeft(before)),
        leaveOut: [...search.leaveOut, ...before.dealtIds],
      }),
    ]);
    const isPaid = ({ id }: Profile) => paid.has(id);
    const ranked = rankProfiles(
      viewer,
      search.ranking,
      [...paid.values(), ...fresh.members],
      backend.clock.now(),
    );
    // An unfinished search may yet find someone better than the paid cards that come last.
    const certain = fresh.cursor.length > 0 ? dropRightWhile(ranked, isPaid) : ranked;
    const members = certain.slice(0, search.limit);
    const waiting = ranked.slice(members.length);

    const after = afterDealing(
      before,
      members.map(({ id }) => id),
    );
    if (!members.every(isPaid)) saveUsage(change, after);
    return {
      members,
      cursor: fresh.cursor,
      isExhausted: fresh.isExhausted && waiting.length === 0,
      reserve: freeProfilesLeft(after) + waiting.filter(isPaid).length,
    };
  });
}

function endOf(
  dealt: { reserve: number | null; isExhausted: boolean },
  filters: DeckFilters,
): DeckEnd | null {
  if (dealt.reserve === 0) return 'limit';
  if (!dealt.isExhausted) return null;
  return countDeckFilters(filters) > 0 ? 'filters' : 'nobody';
}
