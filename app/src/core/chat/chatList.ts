import { partnerIn, unreadIn, type LastMessage, type MemberSummary } from '@bahane/domain';
import { createSelector } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit/array/orderBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { selectMemberId, type State } from '../runtime';
import { selectBlockedIds } from '../safety';
import { selectDigests, selectLatestDigests, selectMatches } from './inbox';

export interface ChatSummary {
  matchId: string;
  /** Null when they have deleted their account. */
  partner: MemberSummary | null;
  last?: LastMessage;
  unreadCount: number;
  hasUnsent: boolean;
  /** Nobody has written yet. */
  isNew: boolean;
  activeAt: number;
}

const selectUnreadCounts = createSelector(
  [selectDigests, (state: State) => state.readMarks],
  (digests, readMarks) =>
    new Map(
      digests.map(({ id, arrivals, readUpTo = 0 }) => [
        id,
        unreadIn({ arrivals, readUpTo: Math.max(readUpTo, readMarks[id] ?? 0) }).length,
      ]),
    ),
);

/** The member's chats as far as they are loaded, the latest activity first. Undefined before that. */
export const selectChats = createSelector(
  [
    selectMatches,
    selectLatestDigests,
    selectUnreadCounts,
    (state: State) => state.outbox,
    selectBlockedIds,
    selectMemberId,
  ],
  (matches, digests, unreadCounts, outbox, blockedIds, memberId) => {
    if (!matches || !digests) return undefined;
    const lastMessages = new Map(digests.rows.map(({ id, last }) => [id, last]));
    const chats = matches.map((match): ChatSummary => {
      const last = lastMessages.get(match.id);
      const hasUnsent = outbox.some(
        ({ matchId, status }) => matchId === match.id && status === 'failed',
      );
      return {
        matchId: match.id,
        partner: partnerIn(match, memberId),
        last,
        unreadCount: unreadCounts.get(match.id) ?? 0,
        hasUnsent,
        isNew: !last && !hasUnsent,
        activeAt: last?.sentAt ?? match.createdAt,
      };
    });
    // A match from before this may have a conversation that is not loaded yet.
    const knownSince = digests.hasMore ? (digests.rows.at(-1)?.last?.sentAt ?? 0) : 0;
    const shown = chats
      .filter(({ last, activeAt }) => last ?? activeAt > knownSince)
      .filter(({ partner, last }) => (partner ? !blockedIds.has(partner.id) : last));
    return orderBy(shown, ['activeAt'], ['desc']);
  },
  // Most changes to the outbox and the read marks change no row.
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const selectUnreadChatCount = createSelector(
  [selectUnreadCounts],
  (counts) => [...counts.values()].filter(Boolean).length,
);
