import { areaOf, type Venue, type VenueFields } from '@bahane/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Change } from '../runtime';
import { venues, venueSubmissions } from './collections';
import { venueOf } from './readVenues';
import { writeVenues } from './writeVenues';

type Verdict =
  | { status: 'approved'; corrections?: Partial<VenueFields> }
  | { status: 'rejected'; reason: string | null };

export const pendingVenues = (db: Firestore) => venues(db).where('status', '==', 'pending');

/** Gives a venue its verdict, which its author can then read. */
export async function judgeVenue(change: Change, before: Venue, verdict: Verdict) {
  const { status } = verdict;
  const corrections = verdict.status === 'approved' ? verdict.corrections : undefined;
  const area = corrections?.position && areaOf(corrections.position);
  const venue: Venue = { ...before, ...corrections, ...area, status };
  await writeVenues(change, [venue]);

  const submissionRef = venueSubmissions(change.db).doc(venue.id);
  const submission = await change.read(submissionRef);
  const reason = verdict.status === 'rejected' ? verdict.reason : null;
  if (submission) change.update(submissionRef, { name: venue.name, status, reason });
  return { venue, authorId: submission?.authorId ?? null };
}

/** Null when the venue no longer waits: another moderator got there first. */
export async function decideVenue(change: Change, venueId: string, verdict: Verdict) {
  const stored = await change.read(venues(change.db).doc(venueId));
  return stored?.status === 'pending' ? judgeVenue(change, venueOf(stored), verdict) : null;
}
