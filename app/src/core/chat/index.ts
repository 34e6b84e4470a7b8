import { wheneverMemberArrives } from '../account';
import type { CoreContext } from '../runtime';
import { draftsSlice } from './drafts';
import { growHistories, historiesSlice } from './history';
import { watchInbox } from './inbox';
import { outboxSlice } from './outbox';
import { readMarksSlice, sendReadMarks } from './readMarks';
import { startSending } from './sending';

export { selectChats, selectUnreadChatCount, type ChatSummary } from './chatList';
export { addedToDraft, draftChanged, selectDraft } from './drafts';
export { chatApi, followChat, selectHistory } from './history';
export { digestPath, latestDigests, liveDigest, newestMessages } from './live';
export type { OutboxEntry } from './outbox';
export { chatPhotosApi, imageUri, sendPhoto } from './photos';
export type * from './ports';
export { markRead } from './readMarks';
export { discardMessage, selectMessageUnderWay, sendDraft, sendMessage } from './sending';
export { selectTimeline, type MessageRow, type TimelineRow } from './timeline';

export const chatCore: CoreContext = {
  slices: [historiesSlice],
  savedSlices: [draftsSlice, outboxSlice, readMarksSlice],
  start(dispatch) {
    dispatch(startSending);
    dispatch(growHistories);
    dispatch(wheneverMemberArrives(sendReadMarks));
    return [dispatch(watchInbox)];
  },
};
