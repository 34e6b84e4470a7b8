import { OTHER, serverOnly, type Row } from '../row';

export const rows: Row[] = [
  { collection: 'blockLists', data: { members: [{ id: OTHER }] }, allow: { get: ['owner'] } },
  serverOnly('separations'),
  serverOnly('reports'),
  serverOnly('reportPhotos'),
];
