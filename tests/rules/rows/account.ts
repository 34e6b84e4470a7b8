import { OWNER, serverOnly, type Row } from '../row';

export const rows: Row[] = [
  {
    collection: 'profiles',
    data: { id: OWNER, status: 'active', role: 'admin', cell: { lat: 41, lng: 29 } },
    allow: { get: ['owner'] },
  },
  serverOnly('photos'),
  serverOnly('appleGrants'),
  serverOnly('appleRevocations'),
  serverOnly('barredAddresses'),
  serverOnly('signInCodes'),
  serverOnly('rateWindows'),
];
