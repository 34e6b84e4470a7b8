import { where } from 'firebase/firestore';
import { MEMBERS, OWNER, serverOnly, type Row } from '../row';

export const rows: Row[] = [
  {
    collection: 'claims',
    data: { claimantId: OWNER, status: 'approved' },
    list: [where('claimantId', '==', OWNER)],
    allow: { get: ['owner'], list: ['owner'] },
  },
  {
    collection: 'venues',
    when: 'as the panel of a Business member lists them',
    data: { ownerId: OWNER, status: 'approved', featuredUntil: 1 },
    given: { [`entitlements/${OWNER}`]: { tier: 'business', expiresAt: null } },
    list: [where('ownerId', '==', OWNER), where('status', '==', 'approved')],
    allow: { get: MEMBERS, list: ['owner'] },
  },
  serverOnly('visitors'),
  serverOnly('analyticsDaily'),
];
