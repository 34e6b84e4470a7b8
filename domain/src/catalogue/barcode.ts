import { sum } from 'es-toolkit/math/sum';
import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod/v3';

export const SYMBOLOGIES = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;
export type Symbology = (typeof SYMBOLOGIES)[number];

/** What a valid code looks like, when its prefix is not a maker's. */
export type BarcodeHint = 'book' | 'periodical' | 'coupon' | 'shop';
export type BarcodeFault = 'empty' | 'characters' | 'rounded' | 'length' | 'check-digit';

export interface Barcode {
  /** As 14 digits, likeliest first. Only a typed 8-digit code can have two readings. */
  gtins: [string, ...string[]];
  hint: BarcodeHint | null;
}

export type ParsedBarcode = ({ valid: true } & Barcode) | { valid: false; reason: BarcodeFault };

const GTIN_LENGTH = 14;
const SHORT_LENGTH = 8;
const LENGTHS = [SHORT_LENGTH, 12, 13, GTIN_LENGTH];

// Spaces, dashes, invisible marks of pasted text, and the quotes that keep a spreadsheet cell text.
const SEPARATORS = /[\s\p{Pd}\p{Cf}.,'’"=<>]/gu;
const ROUNDED_BY_SPREADSHEET = /^\d([.,]\d+)?e\+?\d+$/i;

const HINTS: [BarcodeHint, RegExp][] = [
  ['book', /^97[89]/],
  ['periodical', /^977/],
  ['coupon', /^(98[0-4]|99)/],
  ['shop', /^(0[24]|2|00000[02])/],
];

/** The GS1 mod-10 digit that completes these digits. */
export function checkDigitOf(body: string): number {
  const weighted = Array.from(
    body,
    (digit, at) => Number(digit) * ((body.length - at) % 2 ? 3 : 1),
  );
  return (10 - (sum(weighted) % 10)) % 10;
}

const isChecked = (code: string) =>
  Number(code) > 0 && checkDigitOf(code.slice(0, -1)) === Number(code.slice(-1));

/** UPC-E is a UPC-A with its run of zeros left out; the seventh digit says where they were. */
function expandUpcE(code: string): string {
  const mode = Number(code[6]);
  const check = code.slice(7);
  if (mode <= 2) return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${check}`;
  if (mode <= 4) return `${code.slice(0, mode + 1)}00000${code.slice(mode + 1, 6)}${check}`;
  return `${code.slice(0, 6)}0000${mode}${check}`;
}

function readingsOf(digits: string, symbology?: Symbology): string[] {
  if (digits.length !== SHORT_LENGTH || symbology === 'ean8') return [digits];
  if (symbology === 'upc_e') return [expandUpcE(digits)];
  return digits.startsWith('0') ? [expandUpcE(digits), digits] : [digits];
}

export function hintOfGtin(gtin: string): BarcodeHint | null {
  return HINTS.find(([, prefix]) => prefix.test(gtin.slice(1)))?.[0] ?? null;
}

/** Reads a code as a scanner reports it (with its symbology) or as a person types or pastes it. */
export function parseBarcode(text: string, symbology?: Symbology): ParsedBarcode {
  const digits = text.normalize('NFKC').replace(SEPARATORS, '');
  if (digits === '') return { valid: false, reason: 'empty' };
  if (ROUNDED_BY_SPREADSHEET.test(text.trim())) return { valid: false, reason: 'rounded' };
  if (/\D/.test(digits)) return { valid: false, reason: 'characters' };
  if (!LENGTHS.includes(digits.length)) return { valid: false, reason: 'length' };

  const readings = readingsOf(digits, symbology).filter(isChecked);
  const [gtin, ...others] = uniq(readings.map((code) => code.padStart(GTIN_LENGTH, '0')));
  if (!gtin) return { valid: false, reason: 'check-digit' };
  return { valid: true, gtins: [gtin, ...others], hint: hintOfGtin(gtin) };
}

export const gtinSchema = z
  .string()
  .regex(/^\d{14}$/)
  .refine(isChecked);

/** A stored code in the groups that a pack prints: `8 690627 021209`. */
export function printGtin(gtin: string): string {
  return gtin
    .replace(/^0{6}(\d{4})(\d{4})$/, '$1 $2')
    .replace(/^00(\d)(\d{5})(\d{5})(\d)$/, '$1 $2 $3 $4')
    .replace(/^0(\d)(\d{6})(\d{6})$/, '$1 $2 $3');
}

const PREFIX_LENGTH = { usual: 7, smallFirm: 9 };
const SMALL_FIRM_RANGES = /^(868|869[7-9]|08[15-9]|37|42|506)/;

/**
 * The part of a code that names its maker. A code does not say how long that part is, so ranges
 * that many small firms share take the longer reading, which errs towards making no guess.
 */
export function companyPrefixOf(gtin: string): string | null {
  if (hintOfGtin(gtin) || gtin.startsWith('000000')) return null;
  const code = gtin.slice(1);
  return code.slice(
    0,
    SMALL_FIRM_RANGES.test(code) ? PREFIX_LENGTH.smallFirm : PREFIX_LENGTH.usual,
  );
}
