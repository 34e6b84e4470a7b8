import type { CoreContext } from '../runtime';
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
  start: keepEventsFresh,
};
