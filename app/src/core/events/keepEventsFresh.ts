import { NOTICE_GROUP_OF, type EventDetail } from '@bahane/domain';
import { viewpointMoved } from '../account';
import { watchPushes } from '../notifications';
import { listen, type Stop, type UseCase } from '../runtime';
import { eventsApi } from './endpoints';

const { endpoints, util } = eventsApi;

export const keepEventsFresh: UseCase<Stop[]> = (dispatch) => {
  const refresh = () => void dispatch(util.invalidateTags(['Events']));
  // What a member sees depends on where they are, which is in no cache key.
  dispatch(listen({ predicate: viewpointMoved, effect: refresh }));

  // A command's result shows on the event's page at once, a round trip before the refresh.
  const show = (eventId: string, news: Partial<EventDetail>) =>
    void dispatch(util.updateQueryData('event', eventId, (detail) => ({ ...detail, ...news })));
  for (const { matchFulfilled } of [
    endpoints.joinEvent,
    endpoints.leaveEvent,
    endpoints.cancelEvent,
  ]) {
    dispatch(
      listen({
        matcher: matchFulfilled,
        effect: ({ payload: event }) => show(event.id, { event }),
      }),
    );
  }
  dispatch(
    listen({
      matcher: endpoints.markArrival.matchFulfilled,
      effect: ({ meta: { arg } }) =>
        show(arg.originalArgs.eventId, { ownArrival: arg.originalArgs.arrival }),
    }),
  );

  return [dispatch(watchPushes(({ kind }) => NOTICE_GROUP_OF[kind] === 'meetups' && refresh()))];
};
