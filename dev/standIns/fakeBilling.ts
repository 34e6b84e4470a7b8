import type { Billing, OwnedPurchase } from '@bahane/app/src/core/membership';
import { DAY, SECOND, type Clock, type PaidTier } from '@bahane/domain';
import { delay } from 'es-toolkit';
import { readSwitches } from './switches';

const SLOW_STORE = 3 * SECOND;
const UPDATED = 'bahane:store';

/** The store account's purchase is shared by all tabs; each tab knows of it only once it has asked. */
const slot = (storage: () => Storage, key: string) => ({
  read: () => JSON.parse(storage().getItem(key) ?? 'null') as OwnedPurchase | null,
  write: (purchase: OwnedPurchase | null) => storage().setItem(key, JSON.stringify(purchase)),
});
const inAccount = slot(() => localStorage, 'bahane.purchase');
const onPhone = slot(() => sessionStorage, 'bahane.purchase');
const awaitingApproval = slot(() => sessionStorage, 'bahane.pendingPurchase');

function invent(tier: PaidTier, accountToken: string, now: number): OwnedPurchase {
  const token = `fake:${accountToken}:${tier}:${now + 30 * DAY}`;
  return { receipt: { store: 'apple', token }, tier, isFinished: false };
}

function own(purchase: OwnedPurchase | null) {
  inAccount.write(purchase);
  onPhone.write(purchase);
}

export function approvePendingPurchase() {
  own(awaitingApproval.read() ?? inAccount.read());
  window.dispatchEvent(new Event(UPDATED));
}

/** A store whose next answer the dev console chooses. */
export const fakeBilling = (clock: Clock): Billing => ({
  getOffers: () =>
    Promise.resolve([
      { tier: 'premium', price: '₺149,99' },
      { tier: 'business', price: '₺799,99' },
    ]),

  async purchase(tier, accountToken) {
    const { billing: script } = readSwitches();
    if (script === 'failure') throw new Error('The store is scripted to fail');
    if (script === 'cancel') return 'cancelled';
    if (script === 'pending') {
      awaitingApproval.write(invent(tier, accountToken, clock.now()));
      return 'pending';
    }
    if (script === 'delay') await delay(SLOW_STORE);
    own(invent(tier, accountToken, clock.now()));
    return 'purchased';
  },

  restore: () => Promise.resolve(onPhone.write(inAccount.read())),
  currentEntitlement: () => Promise.resolve(onPhone.read()),

  finish() {
    const purchase = onPhone.read();
    return Promise.resolve(own(purchase && { ...purchase, isFinished: true }));
  },

  manage: () =>
    Promise.resolve(window.alert('On a phone, the store’s subscriptions page opens here.')),

  watch(onUpdate) {
    window.addEventListener(UPDATED, onUpdate);
    return () => window.removeEventListener(UPDATED, onUpdate);
  },
});
