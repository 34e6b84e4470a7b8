import { matchingOperations as operations, type InputOf } from '@bahane/domain';
import { api, calling, problemOf, running } from '../runtime';
import { PEOPLE_TAG } from '../safety';
import { dealingSlice } from './dealingSlice';
import { deckSlice } from './deckSlice';
import { receivedInvites } from './live';

const { chargedElsewhere, putBack, removed } = deckSlice.actions;
const { inviteBegan, inviteEnded } = dealingSlice.actions;

const RELATION_TAG = 'Relation';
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
    const invite = receivedInvites.select(getState()).data?.find(({ id }) => id === input.inviteId);
    const match = await server.call(operations.acceptInvite, input);
    if (invite) dispatch(removed(invite.fromId));
    return match;
  },
);

const openCard = running(async (memberId: string, { server }, { dispatch }) => {
  const { wasCharged, ...opened } = await server.call(operations.openCard, { memberId });
  if (wasCharged) dispatch(chargedElsewhere());
  return opened;
});

export const matchingApi = api
  .enhanceEndpoints({ addTagTypes: [PEOPLE_TAG, RELATION_TAG] })
  .injectEndpoints({
    endpoints: (build) => ({
      openCard: build.query({ ...openCard, providesTags: [PEOPLE_TAG, RELATION_TAG] }),
      sendInvite: build.mutation({ ...sendInvite, ...changesRelation }),
      acceptInvite: build.mutation({ ...acceptInvite, ...changesRelation }),
      declineInvite: build.mutation({ ...calling(operations.declineInvite), ...changesRelation }),
      unmatch: build.mutation({ ...calling(operations.unmatch), ...changesRelation }),
      setNewcomerNotice: build.mutation(calling(operations.setNewcomerNotice)),
    }),
  });
