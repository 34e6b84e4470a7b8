import { afterEach, expect, it, vi } from 'vitest';
import { csvFile } from '../tests/support/csvFile';
import { operate } from '../tests/support/operator';
import { importCommand } from './importCommand';

afterEach(() => vi.unstubAllEnvs());

it('shows how each row is read in a dry run, and exits with 2 if one is refused', async () => {
  const file = csvFile('Ad;Enlem;Boylam\nKuytu;40,9843;29,0251\nUzak;48,85;2,35');
  expect(await operate(importCommand, 'venues', file, '--dry-run')).toEqual({
    exitCode: 2,
    lines: [
      'Line 2: Kuytu | Kadıköy (34) | 40.9843, 29.0251',
      'Line 3: refused: latitude 48,85 and longitude 2,35 are not in Turkey',
      '1 valid, 1 refused. Nothing was saved.',
    ],
  });
});

it.each([
  [['origins', '--dry-run'], 0, /regions in \d+ countries are valid/],
  [['--help'], 0, /^Usage/],
  [['teas', 'teas.csv'], 1, /^Usage/],
  [['coffees', 'a.csv', 'b.csv'], 1, /^Usage/],
  [['coffees', 'a.csv', '--dryrun'], 1, /Unknown option '--dryrun'/],
  [['coffees', 'missing.csv', '--dry-run'], 1, /no such file.*missing\.csv/],
  [['origins'], 1, /Name the Firebase project/],
])(
  'answers %j with %i, a plain message and no guess at a project',
  async (args, exitCode, message) => {
    vi.stubEnv('FIRESTORE_EMULATOR_HOST', undefined);
    expect(await operate(importCommand, ...args)).toEqual({
      exitCode,
      lines: [expect.stringMatching(message)],
    });
  },
);
