import { moderationOperations } from '@bahane/domain';
import { barAddress, queueAppleRevocation, writeProfile } from '../account';
import { addressKeyOf, commitIfUnchanged, operation, profiles } from '../runtime';

/** Hides the member and ends their sign-in. `eraseDeletedMembers` removes the rest. */
export const deleteAccount = operation(
  moderationOperations.deleteAccount,
  async (backend, { id }) => {
    const { db, auth, clock } = backend;
    await commitIfUnchanged(db, async (change) => {
      const before = await change.read(profiles(db).doc(id));
      if (!before || before.status === 'deleted') return;
      const barred = before.status === 'suspended' && (await addressKeyOf(backend, id));
      if (barred) barAddress(backend, change, barred);
      await writeProfile(backend, change, {
        before,
        after: { ...before, status: 'deleted', deletedAt: clock.now(), photoId: null, cell: null },
      });
    });
    // Someone who never finished onboarding has no Profile, and so gets no erasure.
    await queueAppleRevocation(backend, id);
    await auth.deleteUsers([id]);
  },
);
