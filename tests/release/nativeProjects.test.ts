import { execFileSync } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { APP_ID, LINK_PREFIX } from '@bahane/domain';
import { difference } from 'es-toolkit';
import { globSync } from 'tinyglobby';
import { beforeAll, expect, it } from 'vitest';
import { runExpo } from '../../dev/stack/expo';
import { localPath } from '../../dev/stack/paths';
import { readJson, readText } from './support';

const folder = localPath('prebuild');
const SCHEME = LINK_PREFIX.replace('://', '');
const iosFile = (name) => readText(folder, 'ios/Bahane', name);
const androidManifest = () => readText(folder, 'android/app/src/main/AndroidManifest.xml');

beforeAll(async () => {
  await rm(folder, { recursive: true, force: true });
  for (const name of ['package.json', 'app.config.ts', 'assets', 'locales'])
    await cp(join('app', name), join(folder, name), { recursive: true });
  await runExpo(folder, ['prebuild', '--no-install']);
});

it.each([
  'Info.plist',
  'Supporting/en.lproj/InfoPlist.strings',
  'Supporting/tr.lproj/InfoPlist.strings',
])('explains the same four iOS permissions in %s', (file) => {
  expect(iosFile(file).match(/(?<=NS)\w+(?=UsageDescription)/g)).toEqual([
    'Camera',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
  ]);
});

it('gives iOS the push entitlement and a privacy manifest without tracking', () => {
  const privacy = iosFile('PrivacyInfo.xcprivacy');
  expect(iosFile('Bahane.entitlements')).toContain('aps-environment');
  expect(privacy).toContain('NSPrivacyCollectedDataTypeCoarseLocation');
  expect(privacy).toContain('NSPrivacyAccessedAPICategoryUserDefaults');
  expect(privacy).not.toMatch(/Tracking<\/key>\s*<true/);
});

it('leaves Android only the permissions in use, of ours and of our packages', () => {
  const packages = Object.keys(readJson('app/package.json').dependencies);
  const theirs = globSync(
    packages.map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`),
  );
  const tags = [androidManifest(), ...theirs.map((file) => readText(file))]
    .join()
    .match(/<uses-permission[^>]+>/g);
  const namesIn = (some) => some.map((tag) => /\.(\w+)"/.exec(tag)[1]);
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"'));

  expect(new Set(difference(namesIn(tags), namesIn(removed)))).toEqual(
    new Set([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]),
  );
});

it('registers the id and the link scheme that the server uses', () => {
  expect(iosFile('Info.plist')).toContain(`<string>${SCHEME}</string>`);
  expect(iosFile('../Bahane.xcodeproj/project.pbxproj')).toContain(`IDENTIFIER = "${APP_ID}"`);
  expect(androidManifest()).toContain(`android:scheme="${SCHEME}"`);
  expect(readText(folder, 'android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
});

it.each(['apple', 'android'])('links the billing module, and no dev client, for %s', (platform) => {
  const linked = execFileSync(
    resolve('node_modules/.bin/expo-modules-autolinking'),
    ['resolve', '--platform', platform, '--json'],
    { cwd: 'app', encoding: 'utf8' },
  );
  expect(linked).toContain('StoreBillingModule');
  expect(linked).not.toContain('expo-dev-');
});
