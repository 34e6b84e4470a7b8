import { APP_ID, tierOfProduct, type Clock } from '@bahane/domain';
import { maxBy } from 'es-toolkit';
import { z } from 'zod/v3';
import { outsideRequest } from '../outsideRequest';
import type { Store, Subscription } from './stores';

const HOST = 'https://androidpublisher.googleapis.com';
export const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const STATES: Record<string, Subscription['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const replySchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().transform(Date.parse).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

interface Settings {
  accessToken: () => Promise<string | null | undefined>;
  clock: Clock;
}

/** The Play Developer API's `purchases.subscriptionsv2.get`. */
export function playStore({ accessToken, clock }: Settings, host = HOST): Store {
  const base = `${host}/androidpublisher/v3/applications/${APP_ID}/purchases`;
  const authorised = async () => ({
    headers: { authorization: `Bearer ${(await accessToken()) ?? ''}` },
  });

  return {
    async lookUp(token) {
      if (!/^\w[\w.-]*$/.test(token)) return null;
      const response = await outsideRequest(
        `${base}/subscriptionsv2/tokens/${token}`,
        await authorised(),
        [400, 404, 410],
      );
      if (!response) return null;

      const reply = replySchema.parse(await response.json());
      // After a downgrade there are two items, and the coming one has no expiry yet.
      const item = maxBy(reply.lineItems, ({ expiryTime }) => expiryTime ?? 0);
      const tier = item && tierOfProduct(item.productId);
      if (!item || !tier) return null;

      const state = STATES[reply.subscriptionState] ?? 'ended';
      const acknowledge = async () => {
        const url = `${base}/subscriptions/${item.productId}/tokens/${token}:acknowledge`;
        await outsideRequest(url, { method: 'POST', ...(await authorised()) });
      };
      return {
        id: token,
        tier,
        state,
        paidUntil: item.expiryTime ?? (state === 'pending' ? clock.now() : 0),
        renews: reply.lineItems.some(({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled),
        accountToken: reply.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        isSandbox: reply.testPurchase !== undefined,
        ...(state === 'active' && {
          replaces: reply.linkedPurchaseToken,
          ...(reply.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledge }),
        }),
      };
    },
  };
}
