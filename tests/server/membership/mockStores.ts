import { APP_ID } from '@bahane/domain';
import { appStore } from '@bahane/functions/src/services/stores/appStore';
import { playStore } from '@bahane/functions/src/services/stores/playStore';
import express from 'express';
import { importSPKI, jwtVerify, UnsecuredJWT } from 'jose';
import { beforeEach } from 'vitest';
import { throwawayAppleKey } from '../../../dev/functions/devProviders';
import { loopbackServer } from '../../support/loopbackServer';

const signed = (claims) => new UnsecuredJWT(claims).encode();
const PLAY = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

/** The real verifiers on loopback copies of both stores' APIs, whose records the test writes. */
export async function mockStores(clock) {
  const { privateKey, publicKey } = throwawayAppleKey();
  const records = { Production: {}, Sandbox: {}, play: {}, acknowledged: [], failures: {} };
  beforeEach(() => {
    Object.assign(records, {
      Production: {},
      Sandbox: {},
      play: {},
      acknowledged: [],
      failures: {},
    });
  });

  const app = express()
    .use(({ path }, response, next) => {
      const [, status] =
        Object.entries(records.failures).find(([part]) => path.includes(part)) ?? [];
      return status ? response.sendStatus(status) : next();
    })
    .get(
      '/:environment/inApps/v1/subscriptions/:id',
      async ({ params: { environment, id }, headers }, response) => {
        const { payload } = await jwtVerify(
          headers.authorization.replace('Bearer ', ''),
          await importSPKI(publicKey, 'ES256'),
          { issuer: 'issuer', audience: 'appstoreconnect-v1' },
        );
        const record = records[environment][id];
        if (!record || payload.bid !== APP_ID)
          return response.status(404).json({ errorCode: 4040010 });
        const { status, renewal, ...transaction } = record;
        const last = {
          status,
          originalTransactionId: id,
          signedTransactionInfo: signed({ bundleId: APP_ID, environment, ...transaction }),
          signedRenewalInfo: signed({ autoRenewStatus: 1, ...renewal }),
        };
        response.json({ environment, bundleId: APP_ID, data: [{ lastTransactions: [last] }] });
      },
    )
    .use(({ headers }, response, next) =>
      headers.authorization === 'Bearer play-token' ? next() : response.sendStatus(401),
    )
    .get(`${PLAY}/subscriptionsv2/tokens/:token`, ({ params }, response) =>
      records.play[params.token]
        ? response.json(records.play[params.token])
        : response.sendStatus(400),
    )
    .post(`${PLAY}/subscriptions/:product/tokens/:action`, ({ params }, response) => {
      records.acknowledged.push(params.action);
      response.sendStatus(204);
    });

  const host = await loopbackServer(app);
  const stores = {
    apple: appStore(
      { key: privateKey, keyId: 'key', issuerId: 'issuer' },
      { production: `${host}/Production`, sandbox: `${host}/Sandbox` },
    ),
    google: playStore({ accessToken: async () => 'play-token', clock }, host),
  };
  return { records, stores };
}
