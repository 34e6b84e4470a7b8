import { moderationOperations, Refusal, type Profile, type SubmissionKind } from '@bahane/domain';
import { compact } from 'es-toolkit';
import { decideBrand, decideCoffee } from '../catalogue';
import { queueNotice } from '../notifications';
import { commitIfUnchanged, operation, type Backend, type Change } from '../runtime';
import { decideVenue } from '../spots';
import { audit } from './audit';
import { approvalNotice, rejectionNotice } from './notices';

type Verdict<Fields> =
  { status: 'approved'; corrections?: Fields } | { status: 'rejected'; reason: string };

interface Submission<Fields> {
  about: SubmissionKind;
  /** Null when it no longer waits. `id` is where it ended up, if it was merged into another. */
  decide(
    backend: Backend,
    change: Change,
    id: string,
    verdict: Verdict<Fields>,
  ): Promise<{ id?: string; name: string; authorIds: string[] } | null>;
  /** What the authors' push opens: the path before the id when approved, and their own list when not. */
  paths: { approved: string; rejected: string };
}

const reviewing =
  <Fields>(submission: Submission<Fields>) =>
  (
    backend: Backend,
    moderator: Profile,
    { id, verdict }: { id: string; verdict: Verdict<Fields> },
  ) =>
    commitIfUnchanged(backend.db, async (change) => {
      const decided = await submission.decide(backend, change, id, verdict);
      if (!decided) throw new Refusal('already-decided');

      const { about, paths } = submission;
      const { name, authorIds } = decided;
      const entry = { about, label: name, moderatorId: moderator.id };
      if (verdict.status === 'approved') {
        audit(backend, change, { ...entry, action: verdict.corrections ? 'correct' : 'approve' });
        queueNotice(
          backend,
          change,
          authorIds,
          approvalNotice(name, paths.approved + (decided.id ?? id)),
        );
      } else {
        audit(backend, change, { ...entry, action: 'reject', reason: verdict.reason });
        queueNotice(
          backend,
          change,
          authorIds,
          rejectionNotice(name, verdict.reason, paths.rejected),
        );
      }
    });

export const reviewVenue = operation(
  moderationOperations.reviewVenue,
  reviewing({
    about: 'venue',
    paths: { approved: '/venues/', rejected: '/recommendations' },
    async decide(_backend, change, id, verdict) {
      const decided = await decideVenue(change, id, verdict);
      return decided && { name: decided.venue.name, authorIds: compact([decided.authorId]) };
    },
  }),
);

export const reviewCoffee = operation(
  moderationOperations.reviewCoffee,
  reviewing({
    about: 'coffee',
    paths: { approved: '/coffees/', rejected: '/shelf' },
    decide: decideCoffee,
  }),
);

export const reviewBrand = operation(
  moderationOperations.reviewBrand,
  reviewing({
    about: 'brand',
    paths: { approved: '/brands/', rejected: '/shelf' },
    decide: decideBrand,
  }),
);
