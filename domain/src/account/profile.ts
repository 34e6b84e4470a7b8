import type { Language } from '../kernel';
import type { Position } from '../places';
import { ageOf } from './age';
import { freshMood, type Mood, type Taste } from './taste';

/** `profiles/{uid}`: its owner reads it, and only the server writes it. */
export interface Profile extends Taste {
  id: string;
  displayName: string;
  birthYear: number;
  photoId: string | null;
  isBarista: boolean;
  mood: Mood | null;
  moodSetAt: number | null;
  cityId: string;
  district: string | null;
  /** The member's position, snapped to the grid. It never reaches another member. */
  cell: Position | null;
  cellMoves: { day: string; count: number };
  language: Language;
  /** Shown to nobody. */
  paused: boolean;
  /** Shown only to people whom the member invites. */
  hidden: boolean;
  /** Matches are not told when the member has read their messages. */
  hidesSeen?: boolean;
  role: 'user' | 'admin';
  status: 'active' | 'suspended' | 'deleted';
  termsAcceptedAt: number;
  privacyNoticeReadAt: number;
  createdAt: number;
  lastActiveAt: number;
  deletedAt: number | null;
}

/** A member as a row in someone else's list. */
export type MemberSummary = Pick<Profile, 'id' | 'displayName' | 'photoId'>;

/** All that one member may learn of another. */
export interface PublicProfile extends MemberSummary, Taste {
  age: number;
  isBarista: boolean;
  mood: Mood | null;
  cityId: string;
}

export function summaryOf({ id, displayName, photoId }: MemberSummary): MemberSummary {
  return { id, displayName, photoId };
}

export type PublicProfileSource = MemberSummary &
  Taste &
  Pick<Profile, 'birthYear' | 'isBarista' | 'mood' | 'moodSetAt' | 'cityId'>;

export function publicProfileOf(profile: PublicProfileSource, now: number): PublicProfile {
  return {
    ...summaryOf(profile),
    age: ageOf(profile.birthYear, now),
    isBarista: profile.isBarista,
    methods: profile.methods,
    tasteNotes: profile.tasteNotes,
    mood: freshMood(profile, now),
    cityId: profile.cityId,
  };
}

/** Whether lists may show this member to people whom they have not invited. */
export function isShownToStrangers(
  profile: Pick<Profile, 'status' | 'paused' | 'hidden'>,
): boolean {
  return profile.status === 'active' && !profile.paused && !profile.hidden;
}
