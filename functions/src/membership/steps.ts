import { deleteAll, type Backend, type Steps } from '../runtime';
import { entitlements, purchases } from './collections';

const releasePurchases = ({ db }: Backend, memberId: string) =>
  deleteAll(purchases(db).where('memberId', '==', memberId));

export const steps: Steps = {
  // At once, so that a member who starts over can restore what they paid for.
  profileChanged(backend, change, { after }) {
    if (after.status === 'deleted') change.afterCommit(() => releasePurchases(backend, after.id));
  },

  async erase(backend, memberId) {
    await releasePurchases(backend, memberId);
    await entitlements(backend.db).doc(memberId).delete();
  },

  async exportData({ db }, memberId) {
    return { entitlement: (await entitlements(db).doc(memberId).get()).data() ?? null };
  },
};
