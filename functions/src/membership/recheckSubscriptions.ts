import { scheduleInOutage } from '@bahane/domain';
import { warn } from 'firebase-functions/logger';
import { commitIfUnchanged, readAll, runAll, type Backend, type Job } from '../runtime';
import { purchaseRef, purchases, type Purchase } from './collections';
import { buyerOf, recordSubscription } from './recordSubscription';
import { settleEntitlement } from './writeEntitlement';

// Within both stores' quotas.
const CHECKS_PER_RUN = 500;
const CHECKS_AT_ONCE = 10;

/** Finds renewals, expiries, refunds and tier changes by asking the stores again. */
export const recheckSubscriptions: Job = async (backend) => {
  const due = purchases(backend.db).where('checkAt', '<=', backend.clock.now());
  const checks = (await readAll(due.limit(CHECKS_PER_RUN))).map(
    (purchase) => () => recheck(backend, purchase),
  );
  await runAll(backend, checks, CHECKS_AT_ONCE);
};

async function recheck(backend: Backend, purchase: Purchase): Promise<void> {
  const { store, token, memberId } = purchase;
  const [answer] = await Promise.allSettled([backend.stores[store].lookUp(token)]);
  if (answer.status === 'rejected') {
    warn('A store could not be reached', answer.reason);
    return amend(backend, purchase, (known) => scheduleInOutage(known, backend.clock.now()));
  }
  if (!answer.value)
    return amend(backend, purchase, () => ({ state: 'ended', grantedUntil: 0, checkAt: null }));

  const buyerId = await buyerOf(backend, answer.value);
  // Deleting an account releases its purchase, and must not be undone from here.
  if (!buyerId && !(await purchaseRef(backend.db, purchase).get()).exists) return;
  await recordSubscription(backend, store, answer.value, {
    memberId: buyerId ?? memberId,
    isBuyer: buyerId !== undefined,
  });
}

function amend(backend: Backend, purchase: Purchase, edit: (known: Purchase) => Partial<Purchase>) {
  const ref = purchaseRef(backend.db, purchase);
  return commitIfUnchanged(backend.db, async (change) => {
    const known = await change.read(ref);
    if (!known) return;
    const amended = { ...known, ...edit(known) };
    change.set(ref, amended);
    await settleEntitlement(backend, change, known.memberId, [amended]);
  });
}
