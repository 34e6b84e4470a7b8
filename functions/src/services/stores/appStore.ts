import { APP_ID, tierOfProduct } from '@bahane/domain';
import { decodeJwt } from 'jose';
import { z } from 'zod/v3';
import { appleToken, type AppleKey } from '../appleToken';
import { outsideRequest } from '../outsideRequest';
import type { Store, Subscription } from './stores';

const HOSTS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};
const ACTIVE = 1;
const IN_GRACE_PERIOD = 4;

// They come straight from Apple over TLS, so their signatures have nothing to add.
const signed = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z
    .string()
    .transform((jws) => decodeJwt(jws))
    .pipe(z.object(shape));

const statusSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: signed({
    bundleId: z.string(),
    productId: z.string(),
    environment: z.string(),
    expiresDate: z.number(),
    appAccountToken: z.string().optional(),
  }),
  signedRenewalInfo: signed({
    autoRenewStatus: z.number(),
    gracePeriodExpiresDate: z.number().optional(),
  }),
});

const replySchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(statusSchema) })),
});

function subscriptionsIn({
  status,
  originalTransactionId,
  signedTransactionInfo: bought,
  signedRenewalInfo: renewal,
}: z.infer<typeof statusSchema>): Subscription[] {
  const tier = tierOfProduct(bought.productId);
  if (!tier || bought.bundleId !== APP_ID) return [];
  const graceEnd = status === IN_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : undefined;
  return [
    {
      id: originalTransactionId,
      tier,
      state: status === ACTIVE || status === IN_GRACE_PERIOD ? 'active' : 'ended',
      paidUntil: graceEnd ?? bought.expiresDate,
      renews: renewal.autoRenewStatus === 1,
      accountToken: bought.appAccountToken?.toLowerCase() ?? null,
      isSandbox: bought.environment !== 'Production',
    },
  ];
}

/** The App Store Server API's Get All Subscription Statuses. */
export function appStore(credentials: AppleKey & { issuerId: string }, hosts = HOSTS): Store {
  async function ask(host: string, transactionId: string) {
    const claims = { iss: credentials.issuerId, aud: 'appstoreconnect-v1', bid: APP_ID };
    const headers = { authorization: `Bearer ${await appleToken(credentials, claims)}` };
    return outsideRequest(
      `${host}/inApps/v1/subscriptions/${transactionId}`,
      { headers },
      [400, 404],
    );
  }

  /** App Review buys in Sandbox, and Production turns away an app that is not released yet. */
  async function askEither(transactionId: string) {
    const [production] = await Promise.allSettled([ask(hosts.production, transactionId)]);
    if (production.status === 'fulfilled' && production.value) return production.value;
    const sandbox = await ask(hosts.sandbox, transactionId);
    if (!sandbox && production.status === 'rejected') throw production.reason;
    return sandbox;
  }

  return {
    async lookUp(transactionId) {
      const response = /^\d+$/.test(transactionId) ? await askEither(transactionId) : null;
      if (!response) return null;
      const { data } = replySchema.parse(await response.json());
      const found = data
        .flatMap(({ lastTransactions }) => lastTransactions)
        .flatMap(subscriptionsIn);
      // The reply lists all of the customer's subscriptions, a family member's shared one too.
      const named = found.find(({ id }) => id === transactionId);
      return named ?? found.find(({ state }) => state === 'active') ?? found[0] ?? null;
    },
  };
}
