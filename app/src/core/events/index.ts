import { NOTICE_GROUP_OF } from '@bahane/domain';
import { watchPushes } from '../notifications';
import type { CoreContext } from '../runtime';
import { eventsApi } from './endpoints';
import { keepEventsFresh } from './keepEventsFresh';
import { eventDraftSlice, eventFilterSlice } from './slices';

export { eventsApi, type MyEventsPeriod } from './endpoints';
export { liveSeats, selectListedEvent } from './knownEvents';
export type * from './ports';
export {
  eventDraftChanged,
  eventFilterChanged,
  selectEventDraft,
  selectEventFilter,
  type EventDraft,
} from './slices';

export const eventsCore: CoreContext = {
  slices: [eventFilterSlice],
  savedSlices: [eventDraftSlice],
  start(dispatch) {
    dispatch(keepEventsFresh);
    const refresh = () => dispatch(eventsApi.util.invalidateTags(['Events']));
    return [dispatch(watchPushes(({ kind }) => NOTICE_GROUP_OF[kind] === 'meetups' && refresh()))];
  },
};
