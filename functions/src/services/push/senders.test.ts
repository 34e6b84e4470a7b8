import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { excerptOf } from '@bahane/domain';
import { range } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { generate } from 'selfsigned';
import { describe, expect, it, onTestFinished } from 'vitest';
import { apnsSender } from './apnsSender';
import { fcmSender } from './fcmSender';
import { phonePush } from './phonePush';

const LOOPBACK = '127.0.0.1';
const NOW = Date.parse('2027-01-07T09:00:00Z');
const TITLE = 'V60, "çay"; <b>sohbet</b>';

const pushTo = (token, address = {}) =>
  ({
    to: { token, platform: 'ios', sandbox: false, ...address },
    id: 'notice-1',
    kind: 'reminder',
    path: '/events/42',
    title: TITLE,
    body: '2 saat sonra',
    staleAt: NOW + 60_000,
  }) as const;

async function listen(server) {
  await once(server.listen(0, LOOPBACK), 'listening');
  server.on('connection', (socket) => socket.unref());
  onTestFinished(() => void server.close());
  return server.address().port;
}

describe('APNs', () => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const tls = generate([{ name: 'commonName', value: 'mock' }], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: LOOPBACK }] }],
  });
  const STATUSES = {
    Unregistered: 410,
    ExpiredToken: 410,
    BadDeviceToken: 400,
    TooManyRequests: 429,
    InvalidProviderToken: 403,
  };

  /** Refuses a token that is named after one of Apple's reasons. */
  async function mockHost() {
    const requests = [];
    const server = createSecureServer(
      { key: tls.private, cert: tls.cert },
      async (request, response) => {
        requests.push({ headers: request.headers, body: await json(request) });
        const reason = request.url.replace('/3/device/', '');
        response
          .writeHead(STATUSES[reason] ?? 200)
          .end(STATUSES[reason] ? JSON.stringify({ reason }) : '');
      },
    );
    return { requests, options: { address: LOOPBACK, port: await listen(server), ca: [tls.cert] } };
  }

  async function mockApple() {
    const [sandbox, production] = [await mockHost(), await mockHost()];
    const hosts = { sandbox: sandbox.options, production: production.options };
    return { sandbox, production, ...apnsSender({ key, keyId: 'KEY', teamId: 'TEAM' }, hosts) };
  }

  it('posts a signed alert, with the link where the app will find it', async () => {
    const apple = await mockApple();
    expect(await apple.send([pushTo('abc123')])).toEqual(['sent']);

    const [{ headers, body }] = apple.production.requests;
    expect(headers).toMatchObject({
      ':path': '/3/device/abc123',
      'apns-topic': 'app.bahane',
      'apns-push-type': 'alert',
      'apns-collapse-id': 'notice-1',
      'apns-expiration': String(NOW / 1000 + 60),
    });
    expect(body).toEqual({
      aps: {
        alert: { title: TITLE, body: '2 saat sonra' },
        sound: 'default',
        'thread-id': '/events/42',
      },
      body: { kind: 'reminder', path: '/events/42' },
    });
    const [, signed, signature] = /^bearer (.+)\.(.+)$/.exec(headers.authorization);
    expect(
      verify(
        'sha256',
        Buffer.from(signed),
        { key: publicKey, dsaEncoding: 'ieee-p1363' },
        Buffer.from(signature, 'base64url'),
      ),
    ).toBe(true);
  });

  it('reaches a development build through the sandbox, within 4 KB for the longest text', async () => {
    const apple = await mockApple();
    const longest = excerptOf('🫘'.repeat(1000));
    await apple.send([{ ...pushTo('abc123', { sandbox: true }), title: longest, body: longest }]);
    expect(apple.production.requests).toEqual([]);
    expect(Buffer.byteLength(JSON.stringify(apple.sandbox.requests[0].body))).toBeLessThan(4096);
  });

  it('tells dead tokens from refusals, and still delivers the rest', async () => {
    const apple = await mockApple();
    const outcomes = await apple.send(
      [...Object.keys(STATUSES), 'abc123'].map((token) => pushTo(token)),
    );
    expect(outcomes).toEqual(['gone', 'gone', 'gone', 'refused', 'refused', 'sent']);
  });
});

describe('FCM', () => {
  const STATUSES = { UNREGISTERED: 404, QUOTA_EXCEEDED: 429 };

  /** Refuses a token that is named after one of Google's error codes. */
  async function mockGoogle() {
    const messages = [];
    const port = await listen(
      createServer(async (request, response) => {
        const { message } = await json(request);
        messages.push(message);
        const details = [
          {
            '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
            errorCode: message.token,
          },
        ];
        const status = STATUSES[message.token] ?? 200;
        response.writeHead(status, { 'content-type': 'application/json' });
        response.end(
          JSON.stringify(status === 200 ? { name: 'messages/1' } : { error: { details } }),
        );
      }),
    );
    // The SDK's host is fixed, and only its HTTP/1.1 transport takes an agent that can dial the mock.
    const httpAgent = Object.assign(new Agent({ maxSockets: 20 }), {
      createConnection: () => connect(port, LOOPBACK),
    });
    const credential = { getAccessToken: async () => ({ access_token: 'mock', expires_in: 3600 }) };
    const messaging = getMessaging(
      initializeApp({ projectId: 'demo-push', credential, httpAgent }, `fcm-${port}`),
    );
    messaging.enableLegacyHttpTransport();
    return { messages, ...fcmSender(messaging, { now: () => NOW }) };
  }

  it('posts a notification on its group’s channel, which lives until it is stale', async () => {
    const google = await mockGoogle();
    expect(await google.send([pushTo('abc123')])).toEqual(['sent']);
    expect(google.messages).toEqual([
      {
        token: 'abc123',
        notification: { title: TITLE, body: '2 saat sonra' },
        data: { kind: 'reminder', path: '/events/42' },
        android: {
          priority: 'high',
          ttl: '60s',
          notification: { channel_id: 'meetups', tag: 'notice-1' },
        },
      },
    ]);
  });

  it('sends more than one call can hold, and tells dead tokens from refusals', async () => {
    const google = await mockGoogle();
    const tokens = ['UNREGISTERED', ...range(499).map((n) => `token-${n}`), 'QUOTA_EXCEEDED'];
    expect(await google.send(tokens.map((token) => pushTo(token)))).toEqual([
      'gone',
      ...range(499).map(() => 'sent'),
      'refused',
    ]);
  });
});

it('an outage at Google stops nothing bound for Apple', async () => {
  const sender = phonePush({
    ios: {
      send: async (pushes) => pushes.map(({ to }) => (to.token === 'dead' ? 'gone' : 'sent')),
    },
    android: { send: () => Promise.reject(new Error('The session broke')) },
  });
  expect(
    await sender.send([pushTo('a'), pushTo('b', { platform: 'android' }), pushTo('dead')]),
  ).toEqual(['sent', 'refused', 'gone']);
});
