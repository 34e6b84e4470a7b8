import { moderationOperations, Refusal } from '@bahane/domain';
import { changeProfile } from '../account';
import { operation } from '../runtime';
import { audit } from './audit';
import { conductRecords } from './collections';
import { mailStanding, reinstatementLetter } from './mailStanding';

export const liftSuspension = operation(
  moderationOperations.liftSuspension,
  (backend, moderator, { memberId, reason }) =>
    changeProfile(backend, memberId, (member, change) => {
      if (member.status !== 'suspended') throw new Refusal('already-decided');
      change.update(conductRecords(backend.db).doc(memberId), { suspension: null });
      audit(backend, change, {
        action: 'lift',
        about: 'member',
        reason,
        subjectId: memberId,
        moderatorId: moderator.id,
      });
      change.afterCommit(() => mailStanding(backend, member, reinstatementLetter));
      return { status: 'active' };
    }),
);
