import type { Billing } from '@bahane/app/src/core/membership';
import { Failure } from '@bahane/app/src/core/runtime';
import { DAY, SECOND, type Receipt } from '@bahane/domain';
import { delay } from 'es-toolkit';
import { readSwitches } from './switches';

const OWNED = 'bahane.purchase';
const SLOW_STORE = 4 * SECOND;

const receiptFor = (token: string): Receipt => ({ store: 'apple', token });

/** A store whose next answer the dev console chooses. All tabs share its account. */
export const fakeBilling: Billing = {
  getOffers: () =>
    Promise.resolve([
      { tier: 'premium', price: '₺149,99' },
      { tier: 'business', price: '₺799,99' },
    ]),

  async purchase(tier) {
    const { billing: script } = readSwitches();
    if (script === 'failure') throw new Failure('unavailable');
    if (script === 'cancel') return { status: 'cancelled' };
    if (script === 'pending') return { status: 'pending' };
    if (script === 'delay') await delay(SLOW_STORE);
    const token = `fake:${crypto.randomUUID()}:${tier}:${Date.now() + 30 * DAY}`;
    localStorage.setItem(OWNED, token);
    return { status: 'purchased', receipt: receiptFor(token) };
  },

  restore() {
    const token = localStorage.getItem(OWNED);
    return Promise.resolve(token ? receiptFor(token) : null);
  },

  currentEntitlement: () => Promise.resolve(null),
};
