export { api } from './api';
export { listen, type CoreContext, type Dispatch, type State, type UseCase } from './context';
export { byCursor, calling, running, type PageRequest } from './endpoints';
export { liveList } from './liveList';
export { liveQuery, reopenFailedListeners, type LiveQuery } from './liveQuery';
export { openStore } from './openStore';
export type * from './ports';
export { Failure, problemOf, triage, type Problem } from './problem';
export { forgetReplies, refreshReplies } from './replies';
export { serverClock } from './serverClock';
export {
  cameToFront,
  reconnected,
  selectIsInFront,
  selectIsOnline,
  selectMemberId,
} from './session';
