import { partnerIn, unreadIn, type LastMessage, type MemberSummary } from '@bahane/domain';
import { createSelector } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit/array/orderBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { ownMatches } from '../matching';
import { selectMemberId, type State } from '../runtime';
import { selectBlockedIds } from '../safety';
import { ownDigests } from './live';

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

/** The member's chats, the latest activity first. Undefined until they are known. */
export const selectChats = createSelector(
  [
    (state: State) => ownMatches.select(state).data,
    (state: State) => ownDigests.select(state).data,
    (state: State) => state.readMarks,
    (state: State) => state.outbox,
    selectBlockedIds,
    selectMemberId,
  ],
  (matches, digests, readMarks, outbox, blockedIds, memberId) => {
    if (!matches || !digests) return undefined;
    const digestsById = new Map(digests.map((digest) => [digest.id, digest]));
    const chats = matches.map((match): ChatSummary => {
      const { last, arrivals, readUpTo = 0 } = digestsById.get(match.id) ?? {};
      const unread = unreadIn({ arrivals, readUpTo: Math.max(readUpTo, readMarks[match.id] ?? 0) });
      const hasUnsent = outbox.some(
        ({ matchId, status }) => matchId === match.id && status === 'failed',
      );
      return {
        matchId: match.id,
        partner: partnerIn(match, memberId),
        last,
        unreadCount: unread.length,
        hasUnsent,
        isNew: !last && !hasUnsent,
        activeAt: last?.sentAt ?? match.createdAt,
      };
    });
    const shown = chats.filter(({ partner, last }) =>
      partner ? !blockedIds.has(partner.id) : last,
    );
    return orderBy(shown, ['activeAt'], ['desc']);
  },
  // Most changes to the outbox and the read marks change no row.
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const selectUnreadChatCount = createSelector(
  [selectChats],
  (chats = []) => chats.filter(({ unreadCount }) => unreadCount > 0).length,
);
