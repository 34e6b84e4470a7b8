import { matchingOperations as operations, type InputOf, type Match } from '@bahane/domain';
import { api, calling, problemOf, running, selectMemberId, type DocumentQuery } from '../runtime';
import { PEOPLE_TAG } from '../safety';
import { dealingSlice } from './dealingSlice';
import { deckSlice } from './deckSlice';
import { receivedInvites } from './live';

const { chargedElsewhere, putBack, removed } = deckSlice.actions;
const { inviteBegan, inviteEnded } = dealingSlice.actions;

export const RELATION_TAG = 'Relation';
const changesRelation = { invalidatesTags: [RELATION_TAG] } as const;

/** The card leaves the deck at once, and comes back unless the invite went out or never can. */
const sendInvite = running(
  async (input: InputOf<typeof operations.sendInvite>, { server }, { dispatch, getState }) => {
    const card = getState().deck.cards.find(({ id }) => id === input.memberId);
    dispatch(inviteBegan(input.memberId));
    dispatch(removed(input.memberId));
    try {
      return await server.call(operations.sendInvite, input);
    } catch (error) {
      if (card && problemOf(error).code !== 'member-unavailable') dispatch(putBack(card));
      throw error;
    } finally {
      dispatch(inviteEnded(input.memberId));
    }
  },
);

const acceptInvite = running(
  async (input: InputOf<typeof operations.acceptInvite>, { server }, { dispatch, getState }) => {
    const waiting = receivedInvites.select(getState()).data?.rows;
    const invite = waiting?.find(({ id }) => id === input.inviteId);
    const match = await server.call(operations.acceptInvite, input);
    if (invite) dispatch(removed(invite.fromId));
    return match;
  },
);

const openCard = running(async (memberId: string, { server }, { dispatch }) => {
  const { wasCharged, ...opened } = await server.call(operations.openCard, { memberId });
  if (wasCharged) dispatch(chargedElsewhere());
  // An invite whose reply was lost, or that went from another phone.
  if (opened.relation.kind === 'invited') dispatch(removed(memberId));
  return opened;
});

const matchWith = running(async (memberId: string, { documents }, { getState }) => {
  const both = [selectMemberId(getState()), memberId].sort();
  const where: DocumentQuery['where'] = [['listedFor', '==', both]];
  return (await documents.list<Match>({ path: 'matches', where, limit: 1 }))[0] ?? null;
});

export const matchingApi = api
  .enhanceEndpoints({ addTagTypes: [PEOPLE_TAG, RELATION_TAG] })
  .injectEndpoints({
    endpoints: (build) => ({
      openCard: build.query({ ...openCard, providesTags: [PEOPLE_TAG, RELATION_TAG] }),
      matchWith: build.query({ ...matchWith, providesTags: [RELATION_TAG], keepUnusedDataFor: 0 }),
      sendInvite: build.mutation({ ...sendInvite, ...changesRelation }),
      acceptInvite: build.mutation({ ...acceptInvite, ...changesRelation }),
      declineInvite: build.mutation({ ...calling(operations.declineInvite), ...changesRelation }),
      unmatch: build.mutation({ ...calling(operations.unmatch), ...changesRelation }),
      setNewcomerNotice: build.mutation(calling(operations.setNewcomerNotice)),
    }),
  });
