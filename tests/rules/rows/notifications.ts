import { serverOnly, type Row } from '../row';

export const rows: Row[] = [
  { collection: 'noticeChoices', data: { coffeeNow: true }, allow: { get: ['owner'] } },
  serverOnly('deviceTokens'),
  serverOnly('queuedNotices'),
  serverOnly('alertSubscribers'),
];
