import { ADMIN, MEMBERS, OTHER, OWNER, serverOnly, type Row } from '../row';

export const rows: Row[] = [
  {
    collection: 'events',
    data: { hostId: OWNER, attendeeIds: [OWNER], visibility: 'public', earlyAccessUntil: null },
    allow: {},
  },
  {
    collection: 'eventSeats',
    data: { capacity: 4, seatsTaken: 1, revision: 1 },
    given: Object.fromEntries(
      [OWNER, OTHER, ADMIN].map((id) => [`profiles/${id}`, { status: 'active' }]),
    ),
    allow: { get: MEMBERS },
  },
  serverOnly('attendances'),
  serverOnly('seatAlerts'),
  serverOnly('coffeeNowHosts'),
  serverOnly('coffeeNowAlerts'),
];
