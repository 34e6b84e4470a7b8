import {
  notificationsOperations as operations,
  type InputOf,
  type NoticeChoices,
} from '@bahane/domain';
import { api, liveQuery, running } from '../runtime';

export const noticeChoices = liveQuery<NoticeChoices | null>(
  'noticeChoices',
  (listener, { documents, memberId }) => documents.watch(`noticeChoices/${memberId}`, listener),
);

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    chooseNotice: build.mutation(
      running(
        async (
          choice: InputOf<typeof operations.chooseNotice>,
          { server },
          { dispatch, getState },
        ) => {
          await server.call(operations.chooseNotice, choice);
          // The listener may answer later, and the switch must not flick back in between.
          dispatch(
            noticeChoices.put({
              ...noticeChoices.select(getState()).data,
              [choice.kind]: choice.wanted,
            }),
          );
        },
      ),
    ),
  }),
});
