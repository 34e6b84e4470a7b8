import { featuredUntilFor, recommendationIdOf, Refusal, type Claim } from '@bahane/domain';
import { brands } from '../catalogue';
import { entitlements } from '../membership';
import { queueNotice } from '../notifications';
import { profiles, type Backend, type Change } from '../runtime';
import { recommendations, venues, writeVenues } from '../spots';
import { claimOf, claims, tallyOf, visitorOf } from './collections';
import { claimApprovedNotice, claimRejectedNotice, handedOverNotice } from './notices';

type Verdict = { status: 'approved' } | { status: 'rejected'; reason: string };

async function grantVenue(change: Change, { target, claimantId }: Claim) {
  const { db } = change;
  const recommendation = recommendations(db).doc(recommendationIdOf(target.id, claimantId));
  const [venue, owner, entitlement, hasRecommended] = await Promise.all([
    change.read(venues(db).doc(target.id)),
    change.hold(profiles(db).doc(claimantId)),
    change.hold(entitlements(db).doc(claimantId)),
    change.read(recommendation),
  ]);
  if (venue?.status !== 'approved') throw new Refusal('not-found');

  // Owners cannot recommend their own venue.
  if (hasRecommended) change.delete(recommendation);
  const recommendCount = Math.max(0, venue.recommendCount - (hasRecommended ? 1 : 0));
  const featuredUntil = featuredUntilFor(owner, entitlement);
  await writeVenues(change, [{ ...venue, ownerId: claimantId, featuredUntil, recommendCount }]);
  return { formerOwnerId: venue.ownerId };
}

async function grantBrand(change: Change, { target, claimantId }: Claim) {
  const ref = brands(change.db).doc(target.id);
  const brand = await change.read(ref);
  if (brand?.status !== 'approved') throw new Refusal('not-found');
  change.update(ref, { ownerId: claimantId });
  return { formerOwnerId: brand.ownerId };
}

async function approve(backend: Backend, change: Change, claim: Claim) {
  const { target, claimantId, name } = claim;
  const grant = target.kind === 'venue' ? grantVenue : grantBrand;
  const { formerOwnerId } = await grant(change, claim);
  // The figures are counted afresh, without the new owner's own views.
  change.delete(visitorOf(backend.db, target, claimantId));
  change.delete(tallyOf(backend.db, target));
  queueNotice(backend, change, [claimantId], claimApprovedNotice(name));
  if (!formerOwnerId) return;
  change.delete(claimOf(backend, target, formerOwnerId));
  queueNotice(backend, change, [formerOwnerId], handedOverNotice(name));
}

/** Decides a claim and tells those whom it concerns. Null when it no longer waits. */
export async function decideClaim(
  backend: Backend,
  change: Change,
  claimId: string,
  verdict: Verdict,
): Promise<Claim | null> {
  const ref = claims(backend.db).doc(claimId);
  const claim = await change.read(ref);
  if (claim?.status !== 'pending') return null;

  const reason = verdict.status === 'rejected' ? verdict.reason : null;
  change.update(ref, { status: verdict.status, reason });
  if (reason === null) await approve(backend, change, claim);
  else queueNotice(backend, change, [claim.claimantId], claimRejectedNotice(claim.name, reason));
  return claim;
}
