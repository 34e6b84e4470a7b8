import {
  coffeeFields,
  foldForSearch,
  parseBarcode,
  splitFlavours,
  type BarcodeFault,
  type BrandType,
  type Coffee,
  type CoffeeProcess,
} from '@bahane/domain';
import { compact } from 'es-toolkit';
import type { z } from 'zod/v3';
import { RowRefusal } from '../importer';
import { recogniseOrigins } from '../origins/recognise';

export const HEADINGS = {
  barcode: [
    'barcode',
    'barkod',
    'barkod no',
    'barkod numarası',
    'gtin',
    'ean',
    'ean13',
    'upc',
    'code',
  ],
  name: [
    'name',
    'product name tr',
    'product name',
    'product name en',
    'ürün adı',
    'kahve adı',
    'ad',
    'adı',
    'isim',
    'ürün',
    'kahve',
    'product',
    'coffee',
  ],
  roaster: ['roaster', 'kavurucu'],
  brand: ['brand', 'marka'],
  origin: ['origin', 'origins', 'köken', 'menşe', 'menşei', 'ülke', 'country'],
  region: ['region', 'bölge', 'yöre'],
  process: ['process', 'işlem', 'işleme', 'işleme yöntemi', 'proses'],
  notes: ['tasting notes', 'notes', 'tadım notları', 'tat notları', 'notalar', 'notlar'],
  // Open Food Facts lists several in a cell.
  brands: ['brands'],
};
export type Column = keyof typeof HEADINGS;
type Cells = Record<Column, string>;

export interface CoffeeRow extends Pick<Coffee, 'name' | 'origins' | 'process' | 'notes'> {
  gtins: [string, ...string[]];
  brand: { name: string; type: BrandType } | null;
  /** Cells that were filled in but name nothing that the catalogue knows. */
  unrecognised: string[];
}

const BARCODE_FAULTS: Record<BarcodeFault, string> = {
  empty: 'is empty',
  characters: 'holds something other than digits',
  rounded: 'was rounded by a spreadsheet; format the column as text and type the code again',
  length: 'does not have 8, 12, 13 or 14 digits; a spreadsheet may have dropped its leading zeros',
  'check-digit': 'has a wrong check digit',
};

// In order: an "anaerobic natural" is anaerobic, and a "pulped natural" a honey.
const PROCESS_WORDS: [CoffeeProcess, RegExp][] = [
  ['anaerobic', /anaerobi|oksijensiz|[ck]arboni/],
  ['wetHulled', /hulled|giling|yas soyul/],
  ['honey', /honey|\bbal\b|pulped|semi.?washed|yari yikan/],
  ['natural', /natur[ae]l|dogal|\bdry\b|\bkuru\b|unwashed|yikanmamis/],
  ['washed', /washed|yikan|yikama|\bwet\b|\byas\b|islak/],
];

function readProcess(text: string): CoffeeProcess | null {
  return PROCESS_WORDS.find(([, words]) => words.test(foldForSearch(text)))?.[0] ?? null;
}

/** The name can supply an origin, or the region of a stated country, but cannot overrule one. */
function readOrigins({ origin, region, name }: Cells) {
  const stated = recogniseOrigins(`${origin} ${region}`).map(({ countryId }) => countryId);
  const all = recogniseOrigins(`${origin} ${region} ${name}`);
  return origin ? all.filter(({ countryId }) => stated.includes(countryId)) : all;
}

function causeOf(issue: z.ZodIssue): string {
  const field =
    { brandName: 'brand', originIds: 'origins' }[String(issue.path[0])] ?? String(issue.path[0]);
  if (issue.code === 'too_big')
    return `${field}: over ${issue.maximum} ${issue.type === 'array' ? 'items' : 'characters'}`;
  if (issue.code === 'too_small') return `${field}: empty, or under ${issue.minimum} characters`;
  return `${field}: has no letters, or fails the abuse filter`;
}

export function readRow(cells: Cells): CoffeeRow {
  const code = parseBarcode(cells.barcode.replace(/^(\d{8,})[.,]0+$/, '$1'));
  if (!code.valid)
    throw new RowRefusal(`the barcode "${cells.barcode}" ${BARCODE_FAULTS[code.reason]}`);

  const origins = readOrigins(cells);
  const fields = coffeeFields.safeParse({
    name: cells.name,
    brandName: cells.roaster || cells.brand || cells.brands.split(',')[0],
    originIds: origins.map(({ id }) => id),
    process: readProcess(cells.process),
    notes: splitFlavours(cells.notes),
  });
  if (!fields.success) throw new RowRefusal(fields.error.issues.map(causeOf).join('; '));

  const { name, brandName, process, notes } = fields.data;
  const unrecognised = compact([
    origins.length === 0 && cells.origin && `origin "${cells.origin}"`,
    !process && cells.process && `process "${cells.process}"`,
  ]);
  const type = cells.roaster ? 'roaster' : 'brand';
  return {
    gtins: code.gtins,
    name,
    brand: brandName ? { name: brandName, type } : null,
    origins,
    process,
    notes,
    unrecognised,
  };
}
