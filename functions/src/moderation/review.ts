import {
  moderationOperations,
  Refusal,
  auditActionOf,
  type Profile,
  type ReviewVerdict,
  type SubmissionKind,
} from '@bahane/domain';
import { compact } from 'es-toolkit';
import { decideClaim } from '../business';
import { decideBrand, decideCoffee } from '../catalogue';
import { queueNotice } from '../notifications';
import { commitIfUnchanged, operation, type Backend, type Change } from '../runtime';
import { decideVenue } from '../spots';
import { audit } from './audit';
import { approvalNotice, rejectionNotice } from './notices';

interface Submission<Fields> {
  about: SubmissionKind;
  /** Null when it no longer waits. Its id changes if it is merged into another. */
  decide(
    backend: Backend,
    change: Change,
    id: string,
    verdict: ReviewVerdict<Fields>,
    moderator: Profile,
  ): Promise<{ id: string; name: string; authorIds: string[] } | null>;
  /** What the authors' push opens: its page (less the id), or their own list. Without it, none goes. */
  paths?: { approved: string; rejected: string };
}

const reviewing =
  <Fields>(submission: Submission<Fields>) =>
  (
    backend: Backend,
    moderator: Profile,
    { id, verdict }: { id: string; verdict: ReviewVerdict<Fields> },
  ) =>
    commitIfUnchanged(backend.db, async (change) => {
      const decided = await submission.decide(backend, change, id, verdict, moderator);
      if (!decided) throw new Refusal('already-decided');

      const { about, paths } = submission;
      const { name, authorIds } = decided;
      const reason = verdict.status === 'rejected' ? verdict.reason : '';
      audit(backend, change, {
        action: auditActionOf(verdict),
        about,
        label: name,
        reason,
        moderatorId: moderator.id,
      });
      if (!paths) return;
      const notice =
        verdict.status === 'approved'
          ? approvalNotice(name, paths.approved + decided.id)
          : rejectionNotice(name, reason, paths.rejected);
      queueNotice(backend, change, authorIds, notice);
    });

export const reviewVenue = operation(
  moderationOperations.reviewVenue,
  reviewing({
    about: 'venue',
    paths: { approved: '/venues/', rejected: '/recommendations' },
    async decide(_backend, change, id, verdict) {
      const decided = await decideVenue(change, id, verdict);
      return decided && { id, name: decided.venue.name, authorIds: compact([decided.authorId]) };
    },
  }),
);

export const reviewCoffee = operation(
  moderationOperations.reviewCoffee,
  reviewing({
    about: 'coffee',
    paths: { approved: '/coffees/', rejected: '/shelf?view=suggestions' },
    decide: decideCoffee,
  }),
);

// Its authors suggested a coffee, and hear when that is decided.
export const reviewBrand = operation(
  moderationOperations.reviewBrand,
  reviewing({ about: 'brand', decide: decideBrand }),
);

// A claim has notices of its own, which go with the decision.
export const reviewClaim = operation(
  moderationOperations.reviewClaim,
  reviewing({
    about: 'claim',
    async decide(backend, change, id, verdict, moderator) {
      const claim = await decideClaim(backend, change, id, verdict);
      if (claim?.claimantId === moderator.id) throw new Refusal('own-case');
      return claim && { id, name: claim.name, authorIds: [claim.claimantId] };
    },
  }),
);
