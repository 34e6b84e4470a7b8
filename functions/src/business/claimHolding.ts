import { businessOperations, MAX_CLAIMS, Refusal } from '@bahane/domain';
import { commitIfUnchanged, operation } from '../runtime';
import { claimOf, claimsBy } from './collections';
import { countOf } from './countOf';
import { readListedPage, requireBusiness } from './ownership';

export const claimHolding = operation(
  businessOperations.claimHolding,
  async (backend, caller, { target, evidence }) => {
    const { db, clock } = backend;
    await requireBusiness(backend, caller);
    await commitIfUnchanged(db, async (change) => {
      const ref = claimOf(backend, target, caller.id);
      const before = await change.read(ref);
      const page = await readListedPage(db, target);
      if (!page) throw new Refusal('not-found');
      if (page.ownerId === caller.id) throw new Refusal('already-yours');
      if (!before && (await countOf(claimsBy(db, caller.id))) >= MAX_CLAIMS) {
        throw new Refusal('too-many-claims', { most: MAX_CLAIMS });
      }

      change.set(ref, {
        id: ref.id,
        claimantId: caller.id,
        target,
        name: page.name,
        evidence,
        status: 'pending',
        reason: null,
        // Better evidence does not cost a claim its place in the queue.
        createdAt: before?.status === 'pending' ? before.createdAt : clock.now(),
      });
    });
  },
);
