import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { extname, join } from 'node:path';
import { sumBy, uniq } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { expoExport } from '../../dev/stack/expo';
import { localPath } from '../../dev/stack/paths';

const DEV_TOOLING = /^[./]*(dev|tests|e2e|bench)\/|@bahane\/dev/;
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

describe('the phone bundles', () => {
  const folder = localPath('release');

  beforeAll(() =>
    expoExport('app', [
      ...['--platform', 'ios', '--platform', 'android'],
      ...[
        '--source-maps',
        '--output-dir',
        folder,
        ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
      ],
    ]),
  );

  it.each(['ios', 'android'])('%s has the real adapters and no dev tooling', (platform) => {
    const { bundle, assets } = readJson(join(folder, 'metadata.json')).fileMetadata[platform];
    const { sources } = readJson(join(folder, `${bundle}.map`));
    const shipped = uniq([bundle, ...assets.map(({ path }) => path)]);
    const megabytes = sumBy(shipped, (file) => statSync(join(folder, file)).size) / 1e6;
    process.stdout.write(
      `${platform}: ${megabytes.toFixed(2)} MB (${extname(bundle)} and assets)\n`,
    );

    expect(sources).toContainEqual(expect.stringContaining('react-native-mmkv-storage'));
    expect(sources.filter((source) => DEV_TOOLING.test(source))).toEqual([]);
  });
});

describe('the functions package', () => {
  beforeAll(() => void execFileSync(process.execPath, ['functions/build.mjs']));

  it('has the real services and no dev tooling', () => {
    const { sources } = readJson('functions/dist/index.js.map');
    expect(sources).toContain('../src/productionServices.ts');
    expect(sources.filter((source) => DEV_TOOLING.test(source))).toEqual([]);
  });

  it('installs outside the workspace', () => {
    const { dependencies, devDependencies } = readJson('functions/dist/package.json');
    expect(Object.keys({ ...dependencies, ...devDependencies }).join()).not.toContain('@bahane');
  });
});
