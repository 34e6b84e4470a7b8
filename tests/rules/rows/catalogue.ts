import { where } from 'firebase/firestore';
import { MEMBERS, OWNER, serverOnly, type Row } from '../row';

const entries = (collection: string): Row[] =>
  ['approved', 'pending', 'rejected'].map((status) => ({
    collection,
    when: `while ${status}`,
    data: { status, ownerId: OWNER },
    list: [where('status', '==', status)],
    allow: status === 'approved' ? { get: MEMBERS, list: MEMBERS } : {},
  }));

const ownedThrough = (collection: string, field: string): Row => ({
  collection,
  data: { [field]: OWNER },
  list: [where(field, '==', OWNER)],
  allow: { get: ['owner'], list: ['owner'] },
});

export const rows: Row[] = [
  ...entries('coffees'),
  ...entries('brands'),
  serverOnly('barcodes'),
  { collection: 'origins', data: { altitudeM: 2000 }, allow: { get: MEMBERS } },
  { collection: 'originIndex', data: { origins: [] }, allow: { get: MEMBERS } },
  ownedThrough('shelfItems', 'memberId'),
  ownedThrough('suggestions', 'authorId'),
];
