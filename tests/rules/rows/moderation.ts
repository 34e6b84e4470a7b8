import { OWNER, serverOnly, type Row } from '../row';

export const rows: Row[] = [
  {
    collection: 'conductRecords',
    data: { id: OWNER, sanctions: [], suspension: null },
    allow: { get: ['owner'] },
  },
  serverOnly('auditLog'),
  serverOnly('moderatorAlerts'),
  serverOnly('takedowns'),
];
