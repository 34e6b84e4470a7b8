import {
  DAY,
  HOUR,
  membershipOperations,
  MINUTE,
  PRODUCT_IDS,
  STORE_OUTAGE_GRACE,
  SUBSCRIPTION_RECHECK,
} from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import { readTier } from '@bahane/functions/src/membership';
import { recheckSubscriptions } from '@bahane/functions/src/membership/recheckSubscriptions';
import { beforeEach, describe, expect, test } from 'vitest';
import { NOON, outcomeOf, useStage } from '../../support/stage';
import { mockStores } from './mockStores';

const { records, stores } = await mockStores({ now: () => stage.now() });
const stage = useStage({ stores });
const MONTH = 30 * DAY;

let buyer;
let accountToken;
beforeEach(async () => {
  buyer = await stage.addMember();
  ({ accountToken } = await stage.call(buyer, membershipOperations.beginPurchase, {}));
});

const tier = (member = buyer) => readTier(stage.backend, member.id);
const redeem = (store, token = '1', member = buyer) =>
  outcomeOf(stage.call(member, membershipOperations.redeemPurchase, { store, token }));

async function tierAfter(ms) {
  stage.clock.advance(ms);
  await recheckSubscriptions(stage.backend);
  return tier();
}

/** Each writes one store's record of a subscription, from terms that both share. */
const sell = {
  apple({
    token = '1',
    productId = PRODUCT_IDS.premium,
    until = NOON + MONTH,
    state = 'active',
    owner = accountToken,
    ...more
  } = {}) {
    const status = { active: 1, expired: 2, unpaid: 3, grace: 4, refunded: 5 }[state];
    const dates =
      state === 'grace'
        ? { expiresDate: NOON - DAY, renewal: { gracePeriodExpiresDate: until } }
        : { expiresDate: until };
    records.Production[token] = { status, productId, appAccountToken: owner, ...dates, ...more };
  },
  google({
    token = '1',
    productId = PRODUCT_IDS.premium,
    until = NOON + MONTH,
    state = 'active',
    owner = accountToken,
    ...more
  } = {}) {
    const name =
      { unpaid: 'ON_HOLD', grace: 'IN_GRACE_PERIOD', refunded: 'EXPIRED' }[state] ??
      state.toUpperCase();
    records.play[token] = {
      subscriptionState: `SUBSCRIPTION_STATE_${name}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: owner },
      lineItems: [
        {
          productId,
          expiryTime: until && new Date(until).toISOString(),
          autoRenewingPlan: { autoRenewEnabled: state !== 'canceled' },
        },
      ],
      ...more,
    };
  },
};

describe.each(['apple', 'google'])('%s', (store) => {
  test.each(['active', 'grace'])(
    'a subscription that is %s grants its tier, and a repeat is harmless',
    async (state) => {
      sell[store]({ state });
      expect([await redeem(store), await redeem(store), await tier()]).toEqual([
        'ok',
        'ok',
        'premium',
      ]);
    },
  );

  test('what is invented, expired, unpaid, refunded or not ours grants nothing', async () => {
    sell[store]({ token: '2', state: 'expired', until: NOON - DAY });
    sell[store]({ token: '3', state: 'unpaid', until: NOON - MINUTE });
    sell[store]({ token: '4', state: 'refunded' });
    sell[store]({ token: '5', productId: 'com.other.gold' });
    for (const token of [
      '1',
      '2',
      '3',
      '4',
      '5',
      '..',
      '1/../2',
      `fake:${accountToken}:business:${NOON + MONTH}`,
    ]) {
      expect(await redeem(store, token), token).toBe('purchase-not-valid');
    }
    expect(await tier()).toBe('free');
  });

  test('another member’s purchase is refused until that member has left, and then goes to one only', async () => {
    const [second, third] = [await stage.addMember(), await stage.addMember()];
    sell[store]();
    expect(await redeem(store, '1', second)).toBe('purchase-of-another-member');
    await redeem(store);

    await changeProfile(stage.backend, buyer.id, () => ({ status: 'deleted' }));
    const outcomes = await Promise.all([redeem(store, '1', second), redeem(store, '1', third)]);
    expect(outcomes.sort()).toEqual(['ok', 'purchase-of-another-member']);
    expect([await tier(second), await tier(third)].sort()).toEqual(['free', 'premium']);
  });

  test('a renewal leaves no gap, and an expiry ends the tier', async () => {
    sell[store]();
    await redeem(store);
    sell[store]({ until: NOON + 2 * MONTH });
    stage.clock.advance(MONTH + MINUTE);
    expect([await tier(), await tierAfter(0), await tierAfter(MONTH - HOUR)]).toEqual([
      'premium',
      'premium',
      'premium',
    ]);

    sell[store]({ until: NOON + 2 * MONTH, state: 'expired' });
    expect(await tierAfter(HOUR)).toBe('free');
  });

  test('a refund is noticed without the phone', async () => {
    sell[store]();
    await redeem(store);
    sell[store]({ state: 'refunded' });
    expect(await tierAfter(SUBSCRIPTION_RECHECK)).toBe('free');
  });

  test('a store that is down takes nothing away, even across a renewal, but is not trusted for ever', async () => {
    sell[store]();
    await redeem(store);
    records.failures['/'] = 503;
    expect(await redeem(store)).toBe('store-unreachable');
    expect([
      await tierAfter(DAY),
      await tierAfter(MONTH),
      await tierAfter(STORE_OUTAGE_GRACE),
    ]).toEqual(['premium', 'premium', 'free']);
  });
});

test('Apple: another app’s subscription grants nothing', async () => {
  sell.apple({ bundleId: 'com.other' });
  expect(await redeem('apple')).toBe('purchase-not-valid');
});

test('Apple: App Review’s Sandbox purchase counts, flagged, also before the app is released', async () => {
  sell.apple();
  [records.Sandbox, records.Production] = [records.Production, {}];
  expect(await redeem('apple')).toBe('ok');
  records.failures.Production = 401;
  const entitlement = await stage.call(buyer, membershipOperations.redeemPurchase, {
    store: 'apple',
    token: '1',
  });
  expect(entitlement).toMatchObject({ tier: 'premium', source: 'apple-sandbox' });
});

test('Apple: an upgrade and a downgrade follow the one subscription', async () => {
  sell.apple();
  await redeem('apple');
  sell.apple({ productId: PRODUCT_IDS.business });
  await redeem('apple');
  expect(await tier()).toBe('business');
  sell.apple({ until: NOON + 2 * MONTH });
  expect(await tierAfter(MONTH)).toBe('premium');
});

test('Apple: resubscribing from another account on the same Apple ID moves the tier', async () => {
  const next = await stage.addMember();
  sell.apple();
  await redeem('apple');
  sell.apple({
    owner: (await stage.call(next, membershipOperations.beginPurchase, {})).accountToken,
  });
  await redeem('apple', '1', next);
  expect([await tier(), await tier(next)]).toEqual(['free', 'premium']);
});

test('Google: a pending purchase grants nothing until it is paid, and is acknowledged only then', async () => {
  sell.google({ state: 'pending', lineItems: [{ productId: PRODUCT_IDS.premium }] });
  expect([await redeem('google'), await tier(), records.acknowledged]).toEqual([
    'purchase-pending',
    'free',
    [],
  ]);
  sell.google();
  expect(await tierAfter(HOUR)).toBe('premium');
  expect(records.acknowledged).toEqual(['1:acknowledge']);
});

test('Google: a failed acknowledgement is tried again', async () => {
  sell.google();
  records.failures = { acknowledge: 500 };
  expect(await redeem('google')).toBe('ok');
  records.failures = {};
  await tierAfter(SUBSCRIPTION_RECHECK);
  expect(records.acknowledged).toEqual(['1:acknowledge']);
});

test('Google: a cancelled subscription runs to the end of its period', async () => {
  sell.google({ state: 'canceled' });
  await redeem('google');
  expect([await tierAfter(MONTH - 1), await tierAfter(1)]).toEqual(['premium', 'free']);
});

test('Google: a downgrade waits for the renewal, and the replaced token cannot be replayed', async () => {
  sell.google({ productId: PRODUCT_IDS.business });
  await redeem('google');
  const lineItems = [{ productId: PRODUCT_IDS.premium }, ...records.play[1].lineItems];
  sell.google({ token: '2', linkedPurchaseToken: '1', lineItems });
  expect([await redeem('google', '2'), await tier(), await redeem('google')]).toEqual([
    'ok',
    'business',
    'purchase-not-valid',
  ]);

  sell.google({ token: '2', until: NOON + 2 * MONTH });
  expect(await tierAfter(MONTH)).toBe('premium');
});
