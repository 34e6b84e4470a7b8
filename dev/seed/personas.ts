import type { MemberSpec } from './account';

const inKadikoy = {
  district: 'Kadıköy',
  position: { lat: 40.9869, lng: 29.0264 },
  language: 'tr',
} as const;

/** The members whom the dev console signs in as. */
export const PERSONAS = {
  free: {
    ...inKadikoy,
    id: 'free',
    displayName: 'Elif',
    methods: ['pourOver', 'aeroPress'],
    tasteNotes: ['fruity', 'floral'],
  },
  premium: {
    ...inKadikoy,
    id: 'premium',
    displayName: 'Kerem',
    tier: 'premium',
    birthYear: 1993,
    methods: ['espresso', 'pourOver'],
    tasteNotes: ['fruity', 'chocolatey'],
  },
  business: {
    ...inKadikoy,
    id: 'business',
    displayName: 'Selin',
    tier: 'business',
    birthYear: 1988,
    isBarista: true,
    methods: ['espresso', 'pourOver', 'coldBrew'],
    tasteNotes: ['chocolatey', 'nutty'],
  },
  admin: {
    ...inKadikoy,
    id: 'admin',
    displayName: 'Mert',
    role: 'admin',
    birthYear: 1990,
    methods: ['frenchPress'],
    tasteNotes: ['bold'],
  },
} satisfies Record<string, MemberSpec>;
