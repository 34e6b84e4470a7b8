import { where } from 'firebase/firestore';
import { MEMBERS, OWNER, serverOnly, type Row } from '../row';

const venue = { name: 'Kuytu Demleme', ownerId: OWNER, featuredUntil: 1, recommendCount: 99 };

export const rows: Row[] = [
  {
    collection: 'venues',
    when: 'once approved',
    data: { ...venue, status: 'approved' },
    allow: { get: MEMBERS },
  },
  { collection: 'venues', when: 'while pending', data: { ...venue, status: 'pending' }, allow: {} },
  {
    collection: 'venueSubmissions',
    data: { authorId: OWNER, status: 'approved' },
    list: [where('authorId', '==', OWNER)],
    allow: { get: ['owner'], list: ['owner'] },
  },
  {
    collection: 'recommendations',
    path: `recommendations/cafe_${OWNER}`,
    data: { venueId: 'cafe', userId: OWNER, tip: 'Try the filter' },
    allow: { get: ['owner'] },
  },
  serverOnly('venueTiles'),
  serverOnly('venueTileIndex'),
];
