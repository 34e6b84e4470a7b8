import { execFile, execFileSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { cp, mkdir, symlink } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { parseEnv, promisify } from 'node:util';
import { productionServices } from '@bahane/functions/src/productionServices';
import { SECRET_NAMES, settingsSchema } from '@bahane/functions/src/settings';
import { difference, mapValues } from 'es-toolkit';
import getPort from 'get-port';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { fakeStore } from '../../dev/functions/fakeStore';
import { confineToLoopback } from '../../dev/stack/loopback';
import { LOOPBACK } from '../../dev/stack/ports';
import { devToolingIn, readJson, readText } from './support';

let confined, upload;
const runNode = (args, env = {}) =>
  promisify(execFile)(process.execPath, args, { cwd: upload, env: { ...confined.env, ...env } });

// The upload, outside the checkout, where it finds only the packages that its manifest names.
beforeAll(async () => {
  confined = await confineToLoopback(await getPort({ host: LOOPBACK }));
  execFileSync(process.execPath, ['functions/build.mjs']);
  upload = join(confined.env.HOME, 'upload');
  await cp(readJson('firebase.json').functions.source, upload, { recursive: true });
  for (const library of Object.keys(readJson(upload, 'package.json').dependencies)) {
    const link = join(upload, 'node_modules', library);
    await mkdir(dirname(link), { recursive: true });
    await symlink(resolve('node_modules', library), link);
  }
});
afterAll(() => confined.stop());

it('holds the real services, and nothing of dev/ or of the workspace', () => {
  const { sources } = readJson(upload, 'index.js.map');
  expect(sources).toContain('../src/productionServices.ts');
  expect(devToolingIn(sources)).toEqual([]);
  expect(Object.keys(readJson(upload, 'package.json').dependencies).join()).not.toMatch('@bahane');
});

it('loads without settings, and declares each function in Frankfurt with the secrets', async () => {
  await runNode([resolve('node_modules/.bin/firebase-functions'), upload], {
    FUNCTIONS_MANIFEST_OUTPUT_PATH: join(upload, 'declared.json'),
  });
  const { endpoints } = readJson(upload, 'declared.json');

  const triggers = mapValues(
    endpoints,
    ({ scheduleTrigger, eventTrigger, callableTrigger }) =>
      scheduleTrigger?.schedule ??
      eventTrigger?.eventFilterPathPatterns.document ??
      (callableTrigger ? 'call' : 'page'),
  );
  expect(triggers).toEqual({
    api: 'call',
    requestCode: 'call',
    verifyCode: 'call',
    redeemGrant: 'call',
    photo: 'page',
    legal: 'page',
    signInRelay: 'page',
    event: 'page',
    announceMessage: 'messageThrottles/{memberId}',
    everyMinute: '* * * * *',
    everyHour: '0 * * * *',
  });
  for (const { region, secretEnvironmentVariables } of Object.values(endpoints)) {
    expect(region).toEqual(['europe-west3']);
    expect(secretEnvironmentVariables.map(({ key }) => key)).toEqual(SECRET_NAMES);
  }
});

const SETTINGS = difference(Object.keys(settingsSchema.shape), ['GCLOUD_PROJECT']);

it('does no work without its settings, and names each that is missing', async () => {
  await expect(runNode(['--eval', 'require("./").everyHour.run()'])).rejects.toThrow(
    `These settings are missing or invalid: ${SETTINGS.join(', ')}\n`,
  );
});

it('has an example of every setting but the secrets, where the CLI looks for them', () => {
  const { configDir } = readJson('firebase.json').functions;
  const example = parseEnv(readText(configDir, '.env.example'));
  expect(difference(SETTINGS, Object.keys(example))).toEqual(SECRET_NAMES);
});

it('refuses the receipts of the billing stand-in without asking a store', async () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const fetch = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No request is due.'));
  for (const [name, value] of Object.entries(confined.env)) vi.stubEnv(name, value);
  vi.stubEnv('GOOGLE_APPLICATION_CREDENTIALS', undefined);
  const { stores } = productionServices({
    ...mapValues(settingsSchema.shape, (_, name) => (name.endsWith('_KEY') ? key : 'a'.repeat(32))),
    SMTP_URL: `smtp://${confined.env.GCE_METADATA_HOST}`,
    CONTACT_EMAIL: 'merhaba@bahane.test',
    DOWNLOAD_URL: 'https://bahane.test',
  });

  const receipt = 'fake:account:business:4102444800000';
  expect(await fakeStore.lookUp(receipt)).toMatchObject({ state: 'active' });
  expect(await stores.apple.lookUp(receipt)).toBeNull();
  expect(await stores.google.lookUp(receipt)).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});
