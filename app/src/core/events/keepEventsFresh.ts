import type { EventDetail } from '@bahane/domain';
import { viewpointMoved } from '../account';
import { ownEntitlement } from '../membership';
import { listen, type State, type UseCase } from '../runtime';
import { eventsApi } from './endpoints';

const { endpoints, util } = eventsApi;

function tierChanged(now: State, before: State): boolean {
  const earlier = ownEntitlement.select(before).data;
  return earlier !== undefined && earlier !== ownEntitlement.select(now).data;
}

export const keepEventsFresh: UseCase = (dispatch) => {
  // What a member sees depends on where they are and on their tier, and neither is in a cache key.
  dispatch(
    listen({
      predicate: (action, now, before) =>
        viewpointMoved(action, now, before) || tierChanged(now, before),
      effect: () => void dispatch(util.invalidateTags(['Events'])),
    }),
  );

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
};
