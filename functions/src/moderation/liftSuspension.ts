import { moderationOperations, Refusal } from '@bahane/domain';
import { changeProfile } from '../account';
import { queueNotice } from '../notifications';
import { operation } from '../runtime';
import { audit } from './audit';
import { conductRecords } from './collections';
import { reinstatementNotice } from './notices';

export const liftSuspension = operation(
  moderationOperations.liftSuspension,
  (backend, moderator, { memberId, reason }) =>
    changeProfile(backend, memberId, ({ status }, change) => {
      if (status !== 'suspended') throw new Refusal('already-decided');
      change.update(conductRecords(backend.db).doc(memberId), { suspension: null });
      audit(backend, change, {
        action: 'lift',
        about: 'member',
        reason,
        subjectId: memberId,
        moderatorId: moderator.id,
      });
      queueNotice(backend, change, [memberId], reinstatementNotice);
      return { status: 'active' };
    }),
);
