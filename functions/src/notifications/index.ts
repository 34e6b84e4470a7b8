import type { ServerContext } from '../runtime';
import { chooseNotice } from './chooseNotice';
import { retryNotices } from './deliver';
import { registerDevice } from './registerDevice';
import { steps } from './steps';
import { unregisterDevice } from './unregisterDevice';

export { alertSubscribersNear } from './alertSubscribers';
export { notify, queueNotice, type Notice } from './notify';

export const notificationsContext: ServerContext = {
  operations: [registerDevice, unregisterDevice, chooseNotice],
  jobs: { everyMinute: [retryNotices] },
  steps,
};
