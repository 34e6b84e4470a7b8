import { OWNER, serverOnly, type Row } from '../row';

export const rows: Row[] = [
  {
    collection: 'entitlements',
    data: { userId: OWNER, tier: 'business', expiresAt: null },
    allow: { get: ['owner'] },
  },
  serverOnly('purchases'),
  serverOnly('billingAccounts'),
];
