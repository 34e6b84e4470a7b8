import type { ServerContext } from '../runtime';
import { announceMessage } from './announceMessage';
import { getChatPhoto } from './getChatPhoto';
import { sendPhoto } from './sendPhoto';
import { steps } from './steps';

export { postEventCard } from './postEventCard';

export const chatContext: ServerContext = {
  operations: [sendPhoto, getChatPhoto],
  // Not on the message itself: those that the server posts are recorded in their own commit.
  onWritten: { announceMessage: { document: 'messageThrottles/{memberId}', run: announceMessage } },
  steps,
};
