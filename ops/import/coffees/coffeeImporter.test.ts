import { expect, it } from 'vitest';
import { csvFile } from '../../../tests/support/csvFile';
import { runImport } from '../runImport';
import { coffeeImporter } from './coffeeImporter';

async function dryRun(content) {
  const lines = {};
  const report = (line, message) => (lines[line] ??= message);
  const tally = await runImport(coffeeImporter, csvFile(content), { db: null, now: 0, report });
  return { tally, lines };
}

const HEADER = ['barcode', 'name', 'roaster', 'origin', 'process', 'notes'];
const ROWS = [
  ['8690000000005', 'Guji Natürel', 'Işık', 'Etiyopya', 'DOĞAL', '"Çilek, gül"'],
  ['04252614', 'Harman', 'Işık', 'Brésil / colombie', 'pulped natural', ''],
];
const READ = [
  '08690000000005 · Guji Natürel · Işık · guji · natural · Çilek, gül',
  '00042100005264 · Harman · Işık · brazil + colombia · honey',
];
const table = (rows, separator = ',', end = '\n') =>
  rows.map((row) => row.join(separator)).join(end);
const CLEAN = table([HEADER, ...ROWS]);

it.each(
  Object.entries({
    'nothing odd': CLEAN,
    semicolons: table([HEADER, ...ROWS], ';'),
    tabs: table([HEADER, ...ROWS], '\t'),
    'spaces around separators': table([HEADER, ...ROWS], ' , '),
    'Windows line ends': table([HEADER, ...ROWS], ',', '\r\n'),
    'a byte-order mark': `\ufeff${CLEAN}`,
    'terminal colours': CLEAN.replace(/name|Harman/g, '\x1b[32m$&\x1b[0m'),
    'UTF-16': Buffer.from(`\ufeff${CLEAN}`, 'utf16le'),
    'Turkish headings in capitals': table([
      ['BARKOD', 'ÜRÜN ADI', 'KAVURUCU', 'MENŞEİ', 'İŞLEM', 'NOTALAR'],
      ...ROWS,
    ]),
    'empty rows': table([[], HEADER, ROWS[0], ['', '', ''], [], ROWS[1], []]),
    'a title above the header': `Fiyat listesi; 12" paket\n\n${CLEAN}`,
    'a repeated header': table([HEADER, ROWS[0], HEADER, ROWS[1]]),
    'a separator inside a heading': table([
      ['"Fiyat, TL"', ...HEADER],
      ...ROWS.map((row) => ['9', ...row]),
    ]),
    'columns in another order': table([HEADER, ...ROWS].map((row) => [...row].reverse())),
  }),
)('reads a file with %s', async (_, content) => {
  expect(Object.values((await dryRun(content)).lines)).toEqual(READ);
});

it('reports each refused row with its line and its cause, and reads on', async () => {
  const { lines, tally } = await dryRun(
    [
      'barcode;name',
      '8690000000005;"Two\r\nlines"',
      '8,69E+12;Rounded',
      '18151535;Mistyped',
      '8690000000012;',
      '8690000000029;Kakao;fındık',
      '08690000000005;Again',
      '8690000000036;Fine',
    ].join('\r\n'),
  );
  expect(lines).toEqual({
    2: '08690000000005 · Two lines',
    4: expect.stringContaining('"8,69E+12" was rounded by a spreadsheet'),
    5: expect.stringContaining('wrong check digit'),
    6: expect.stringContaining('name: empty'),
    7: expect.stringContaining('more cells than the header'),
    8: 'left out: it repeats line 2',
    9: '08690000000036 · Fine',
  });
  expect(tally).toMatchObject({ valid: 2, refused: 4, repeated: 1 });
});

it('takes only the coffees of an Open Food Facts export, whose quotes are text', async () => {
  const { lines, tally } = await dryRun(
    table(
      [
        ['code', 'created_t', 'product_name', 'brands', 'categories_tags', 'origins'],
        ['8690000000005', '1', '"Ekşi sakız', '', 'en:sweets', ''],
        [
          '8690000000012',
          '',
          '"Moka" moulu',
          'Lodos,Lodos Gıda',
          'en:beverages,en:coffees',
          'Éthiopie',
        ],
      ],
      '\t',
    ),
  );
  expect(lines).toEqual({ 3: '08690000000012 · "Moka" moulu · Lodos · ethiopia' });
  expect(tally.skipped).toBe(1);
});

it('never lets a name overrule the stated origin', async () => {
  const { lines } = await dryRun('barcode,name,origin\n8690000000005,Yemen Türküsü,Brezilya');
  expect(lines[2]).toMatch(/· brazil$/);
});

it('says which cells it could not use', async () => {
  const { lines, tally } = await dryRun(
    'barcode,name,origin,process\n8690000000005,Ada,Atlantis,Magic',
  );
  expect(lines[2]).toBe('taken without its unknown origin "Atlantis" and process "Magic"');
  expect(tally.valid).toBe(1);
});

it('refuses text in another encoding instead of garbling it', async () => {
  const { lines } = await dryRun(Buffer.from('barcode,name\n8690000000005,Türk', 'latin1'));
  expect(lines[2]).toContain('save the file as "CSV UTF-8"');
});

it.each([
  ['', /No header.*"barcode", "name"/],
  ['sku,title\n1,Guji', /No header/],
  ['barcode,name\n8690000000005,"Guji\n8690000000012,Huila', /row 2: a quote opens/],
])('stops at %j and names the cause', async (content, cause) => {
  await expect(dryRun(content)).rejects.toThrow(cause);
});
