import { APP_ID, PRODUCT_IDS, tierOfProduct } from '@bahane/domain';
import { Linking, Platform } from 'react-native';
import type { StoreBillingModule } from '../../../modules/store-billing';
import type { Billing, OwnedPurchase } from '../../core/membership';

const SUBSCRIPTION_PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: `https://play.google.com/store/account/subscriptions?package=${APP_ID}`,
};

/** Keeps our own products, each with its tier. */
const withTiers = <Item extends { productId: string }>(items: Item[]) =>
  items.flatMap((item) => {
    const tier = tierOfProduct(item.productId);
    return tier ? [{ ...item, tier }] : [];
  });

export function storeBilling(native: StoreBillingModule): Billing {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';

  async function currentEntitlement(): Promise<OwnedPurchase | null> {
    const owned = withTiers(await native.owned());
    const current = owned.find(({ isFinished }) => !isFinished) ?? owned[0];
    if (!current) return null;
    return {
      receipt: { store, token: current.token },
      tier: current.tier,
      isFinished: current.isFinished,
    };
  }

  return {
    currentEntitlement,
    getOffers: async () => withTiers(await native.products(Object.values(PRODUCT_IDS))),
    // From any plan, Premium can only be a step down.
    purchase: (tier, accountToken) =>
      native.purchase({
        productId: PRODUCT_IDS[tier],
        accountToken,
        isDeferred: tier === 'premium',
      }),
    restore: () => native.sync(),
    finish: ({ token }) => native.finish(token),
    manage: () => Linking.openURL(SUBSCRIPTION_PAGES[store]),
    watch(onUpdate) {
      const subscription = native.addListener('onUpdate', onUpdate);
      return () => subscription.remove();
    },
  };
}
