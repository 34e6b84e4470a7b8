import { statSync } from 'node:fs';
import { join } from 'node:path';
import { sumBy, uniq } from 'es-toolkit';
import { beforeAll, expect, it } from 'vitest';
import { expoExport } from '../../dev/stack/expo';
import { localPath } from '../../dev/stack/paths';
import { devToolingIn, readJson } from './support';

const IOS_BUDGET_MB = 7.5;
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const folder = localPath('release');
const filesOf = (platform) => readJson(folder, 'metadata.json').fileMetadata[platform];

beforeAll(() =>
  expoExport('app', [
    ...['--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', folder],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]),
);

it.each(['ios', 'android'])(
  '%s has the real adapters, Sentry’s id and no dev tooling',
  (platform) => {
    const { sources, debugId } = readJson(folder, `${filesOf(platform).bundle}.map`);
    expect(sources).toContainEqual(expect.stringContaining('react-native-mmkv-storage'));
    expect(debugId).toMatch(/^[\da-f-]{36}$/);
    expect(devToolingIn(sources)).toEqual([]);
  },
);

// With two Firebase cores, Auth and Firestore register with one and are looked for in the other.
it.each(['@firebase/app', 'react-hook-form'])('holds one copy of %s', (name) => {
  const { sources } = readJson(folder, `${filesOf('ios').bundle}.map`);
  expect(sources.filter((source) => source.includes(`/node_modules/${name}/`))).toHaveLength(1);
});

it.runIf(HAS_HERMES_COMPILER)(`keeps iOS bytecode and assets within ${IOS_BUDGET_MB} MB`, () => {
  const { bundle, assets } = filesOf('ios');
  const shipped = uniq([bundle, ...assets.map(({ path }) => path)]);
  const megabytes = sumBy(shipped, (file) => statSync(join(folder, file)).size) / 1e6;
  process.stdout.write(`iOS bytecode and assets: ${megabytes.toFixed(2)} MB\n`);
  expect(megabytes).toBeLessThanOrEqual(IOS_BUDGET_MB);
});
