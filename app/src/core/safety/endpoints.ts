import { safetyOperations as operations, type InputOf } from '@bahane/domain';
import { api, calling, running } from '../runtime';
import { memberBlocked, ownBlocks } from './ownBlocks';

/** Provided by every query whose reply shows other members: a block or an unblock refetches it. */
export const PEOPLE_TAG = 'People';

export const safetyApi = api.enhanceEndpoints({ addTagTypes: [PEOPLE_TAG] }).injectEndpoints({
  endpoints: (build) => ({
    blockMember: build.mutation({
      ...running(
        async (input: InputOf<typeof operations.blockMember>, { server }, { dispatch }) => {
          dispatch(ownBlocks.put(await server.call(operations.blockMember, input)));
          dispatch(memberBlocked({ memberId: input.memberId }));
        },
      ),
      invalidatesTags: (_, problem) => (problem ? [] : [PEOPLE_TAG]),
    }),
    unblockMember: build.mutation({
      ...running(async (memberId: string, { server }, { dispatch }) => {
        dispatch(ownBlocks.put(await server.call(operations.unblockMember, { memberId })));
      }),
      invalidatesTags: (_, problem) => (problem ? [] : [PEOPLE_TAG]),
    }),
    report: build.mutation(calling(operations.report)),
  }),
});
