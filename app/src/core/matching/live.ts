import {
  CHATS_AT_FIRST,
  INVITES_AT_FIRST,
  inviteStatusAt,
  type Invite,
  type Match,
  type Usage,
} from '@bahane/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { liveList, liveQuery, type DocumentQuery, type State } from '../runtime';
import { selectBlockedIds } from '../safety';

const NEWEST_FIRST: DocumentQuery['orderBy'] = [['createdAt', 'desc']];

const pendingInvites = (name: string, side: 'fromId' | 'toId') =>
  liveList<Invite>(name, INVITES_AT_FIRST, (memberId) => ({
    path: 'invites',
    where: [
      [side, '==', memberId],
      ['status', '==', 'pending'],
    ],
    orderBy: NEWEST_FIRST,
  }));

/** Some may have expired since they arrived: `selectWaitingInvites` leaves those out. */
export const receivedInvites = pendingInvites('invitesReceived', 'toId');

/** A week of invites at most, where `sentInvites` reads a month of them. */
export const unansweredInvites = pendingInvites('invitesUnanswered', 'fromId');

export const sentInvites = liveList<Invite>('invitesSent', INVITES_AT_FIRST, (memberId) => ({
  path: 'invites',
  where: [['fromId', '==', memberId]],
  orderBy: NEWEST_FIRST,
}));

/** The matches whose chat the member has, those with a deleted member included. */
export const newestMatches = liveList<Match>('newestMatches', CHATS_AT_FIRST, (memberId) => ({
  path: 'matches',
  where: [['listedFor', 'array-contains', memberId]],
  orderBy: NEWEST_FIRST,
}));

export const liveMatch = liveQuery<Match | null, string>(
  'match',
  (listener, { documents }, matchId) => documents.watch(`matches/${matchId}`, listener),
);

export const ownUsage = liveQuery<Usage | null>('ownUsage', (listener, { documents, memberId }) =>
  documents.watch(`usage/${memberId}`, listener),
);

/** Not null while the member waits to be told of a newcomer. */
export const newcomerNotice = liveQuery<{ cityId: string } | null>(
  'newcomerNotice',
  (listener, { documents, memberId }) => documents.watch(`newcomerWatches/${memberId}`, listener),
);

export const selectWaitingInvites = createSelector(
  [
    (state: State) => receivedInvites.select(state).data?.rows,
    selectBlockedIds,
    (_: State, now: number) => now,
  ],
  (invites = [], blockedIds, now) =>
    invites.filter(
      (invite) => inviteStatusAt(invite, now) === 'pending' && !blockedIds.has(invite.fromId),
    ),
  {
    memoize: lruMemoize,
    argsMemoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: isEqual },
  },
);
