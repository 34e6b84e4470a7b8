import { storeBilling } from '@bahane/app/src/platform/billing/storeBilling';
import { PRODUCT_IDS } from '@bahane/domain';
import { Platform } from 'react-native';

const { premium, business } = PRODUCT_IDS;
const owning = (...purchases) => storeBilling({ owned: async () => purchases });

it('offers our two plans at the store’s prices', async () => {
  const products = async (ids) =>
    [...ids, 'other'].map((productId) => ({ productId, price: '₺9' }));
  expect(await storeBilling({ products }).getOffers()).toMatchObject([
    { tier: 'premium', price: '₺9' },
    { tier: 'business', price: '₺9' },
  ]);
});

it('buys in the member’s name, a step up at once and a step down at the renewal', async () => {
  const purchase = jest.fn().mockResolvedValue('pending');
  expect(await storeBilling({ purchase }).purchase('business', 'uuid')).toBe('pending');
  await storeBilling({ purchase }).purchase('premium', 'uuid');
  expect(purchase.mock.calls.flat()).toEqual([
    { productId: business, accountToken: 'uuid', isDeferred: false },
    { productId: premium, accountToken: 'uuid', isDeferred: true },
  ]);
});

it('puts a purchase that was cut short before a finished one, and ignores other products', async () => {
  const other = { productId: 'other', token: '1', isFinished: false };
  const finished = { productId: premium, token: '2', isFinished: true };
  const cutShort = { productId: business, token: '3', isFinished: false };

  expect(await owning(other).currentEntitlement()).toBeNull();
  expect(await owning(other, finished, cutShort).currentEntitlement()).toEqual({
    receipt: { store: Platform.select({ ios: 'apple', android: 'google' }), token: '3' },
    tier: 'business',
    isFinished: false,
  });
});
