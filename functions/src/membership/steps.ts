import { pick } from 'es-toolkit';
import { deleteAll, exportDoc, exportRows, type Backend, type Steps } from '../runtime';
import { billingAccounts, entitlements, purchases } from './collections';

const purchasesOf = ({ db }: Backend, memberId: string) =>
  purchases(db).where('memberId', '==', memberId);

async function releasePurchases(backend: Backend, memberId: string) {
  await deleteAll(purchasesOf(backend, memberId));
  await billingAccounts(backend.db).doc(memberId).delete();
}

export const steps: Steps = {
  // At once, so that a member who starts over can restore what they paid for.
  profileChanged(backend, change, { after }) {
    if (after.status === 'deleted') change.afterCommit(() => releasePurchases(backend, after.id));
  },

  async erase(backend, memberId) {
    await releasePurchases(backend, memberId);
    await entitlements(backend.db).doc(memberId).delete();
  },

  exportData: (backend, memberId) => ({
    entitlement: exportDoc(entitlements(backend.db).doc(memberId)),
    subscriptions: exportRows(purchasesOf(backend, memberId), (purchase) =>
      pick(purchase, ['source', 'tier', 'state', 'paidUntil', 'renews']),
    ),
  }),
};
