import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkDigitOf, companyPrefixOf, parseBarcode, printGtin } from './barcode';

const RUNS = { seed: 869, numRuns: 500 };
const digits = (length) => fc.stringMatching(new RegExp(`^[1-9][0-9]{${length - 1}}$`));
const codeOf = (length) => digits(length - 1).map((body) => body + checkDigitOf(body));
const anyCode = fc.constantFrom(8, 12, 13, 14).chain(codeOf);

it('refuses any single wrong digit', () => {
  fc.assert(
    fc.property(anyCode, fc.nat(), fc.integer({ min: 1, max: 9 }), (code, place, shift) => {
      const at = place % code.length;
      const mistyped = code.slice(0, at) + ((Number(code[at]) + shift) % 10) + code.slice(at + 1);
      const symbology = code.length === 8 ? 'ean8' : undefined;
      expect(parseBarcode(mistyped, symbology)).toEqual({ valid: false, reason: 'check-digit' });
    }),
    RUNS,
  );
});

it('gives one GTIN for every spelling of a code', () => {
  const separator = fc.constantFrom(' ', '-', '–', '\u00a0', '\u200e', '\t', '.');
  fc.assert(
    fc.property(anyCode, separator, (code, gap) => {
      const gtin = code.padStart(14, '0');
      const padded = [12, 13, 14].map((length) => code.padStart(length, '0'));
      for (const spelling of [
        code,
        ...padded,
        printGtin(gtin),
        ` ${[...code].join(gap)}\n`,
        `="${code}"`,
      ]) {
        expect(parseBarcode(spelling).gtins).toEqual([gtin]);
      }
    }),
    RUNS,
  );
});

it('reads a UPC-A the same however a scanner labels it', () => {
  expect(parseBarcode('804531111606', 'upc_a').gtins).toEqual(['00804531111606']);
  expect(parseBarcode('804531111606', 'ean13').gtins).toEqual(['00804531111606']);
  expect(parseBarcode('0804531111606', 'ean13').gtins).toEqual(['00804531111606']);
});

describe('UPC-E', () => {
  it.each([
    ['04252614', '00042100005264'],
    ['01234531', '00012300000451'],
    ['01234543', '00012340000053'],
    ['01234565', '00012345000065'],
    ['0012345000065', '00012345000065'],
  ])('%s expands to %s', (code, gtin) => {
    expect(parseBarcode(code, 'upc_e').gtins).toEqual([gtin]);
  });

  it('trusts the scanner about a code that is also an EAN-8, and reads a typed one both ways', () => {
    expect(parseBarcode('01234565', 'ean8').gtins).toEqual(['00000001234565']);
    expect(parseBarcode('01234565').gtins).toEqual(['00012345000065', '00000001234565']);
    expect(parseBarcode('04252614').gtins).toEqual(['00042100005264']);
  });
});

it.each([
  ['18151535', 'check-digit'],
  ['0000000000000', 'check-digit'],
  [' - ', 'empty'],
  ['771350', 'length'],
  ['869O627021209', 'characters'],
  ['8,69E+12', 'rounded'],
  ['8.690627021E+12', 'rounded'],
])('refuses "%s" for its %s', (text, reason) => {
  expect(parseBarcode(text)).toEqual({ valid: false, reason });
});

it.each([
  ['978030640615', 'book'],
  ['977123456700', 'periodical'],
  ['991234567890', 'coupon'],
  ['281234500100', 'shop'],
  ['21234500100', 'shop'],
  ['2012345', 'shop'],
  ['869123400001', null],
  ['9781234', null],
])('hints that %s… is of kind %s', (body, hint) => {
  expect(parseBarcode(body + checkDigitOf(body))).toMatchObject({ valid: true, hint });
});

it('takes a longer company prefix where small firms share a range, and none from a shop’s code', () => {
  const gtins = ['08690000000005', '08689990011003', '02812345001003', '00000096385074'];
  expect(gtins.map(companyPrefixOf)).toEqual(['8690000', '868999001', null, null]);
});
