import { where } from 'firebase/firestore';
import { OWNER, serverOnly, type Row } from '../row';

const PARTNER = 'partner-uid';
const listedForOwner = [where('listedFor', 'array-contains', OWNER)];

export const rows: Row[] = [
  {
    collection: 'invites',
    when: 'received',
    data: { fromId: PARTNER, toId: OWNER, status: 'pending' },
    list: [where('toId', '==', OWNER)],
    allow: { get: ['owner'], list: ['owner'] },
  },
  {
    collection: 'invites',
    when: 'sent',
    data: { fromId: OWNER, toId: PARTNER, status: 'pending' },
    list: [where('fromId', '==', OWNER)],
    allow: { get: ['owner'], list: ['owner'] },
  },
  {
    collection: 'matches',
    data: { memberIds: [OWNER, PARTNER], listedFor: [OWNER, PARTNER], status: 'active' },
    list: listedForOwner,
    allow: { get: ['owner'], list: ['owner'] },
  },
  {
    collection: 'usage',
    data: { userId: OWNER, invitesSent: 0, profilesSeen: 0 },
    allow: { get: ['owner'] },
  },
  { collection: 'newcomerWatches', data: { cityId: '36' }, allow: { get: ['owner'] } },
  ...['pairs', 'ties', 'skips', 'rosters', 'rosterSheets', 'rosterLogs'].map(serverOnly),
];
