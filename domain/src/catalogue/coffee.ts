import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod/v3';
import { foldForSearch, idSchema, problem, publicText } from '../kernel';
import { namesOfOrigin, type OriginSummary } from './origin';
import { COFFEE_PROCESSES, type CoffeeProcess } from './process';
import { searchWordsOf } from './search';

export const COFFEE_LIMITS = {
  name: { min: 2, max: 120 },
  brandName: { min: 1, max: 60 },
  flavour: { min: 2, max: 40 },
  flavours: 8,
  origins: 6,
  barcodes: 20,
};

export const CATALOGUE_PAGE_SIZE = 20;

export type CatalogueStatus = 'pending' | 'approved' | 'rejected';

export const BRAND_TYPES = ['roaster', 'brand'] as const;
export type BrandType = (typeof BRAND_TYPES)[number];

interface CatalogueEntry {
  id: string;
  name: string;
  /** Orders lists by the Turkish alphabet. Unique, so that it also marks a place in them. */
  sortKey: string;
  status: CatalogueStatus;
  createdAt: number;
}

/** `brands/{id}`: members read approved ones, and only the server writes. */
export interface Brand extends CatalogueEntry {
  type: BrandType;
  ownerId: string | null;
}

export type BrandSummary = Pick<Brand, 'id' | 'name'>;

/** `coffees/{id}`: members read approved ones, and only the server writes. One read draws its page. */
export interface Coffee extends CatalogueEntry {
  gtins: string[];
  brand: BrandSummary | null;
  origins: OriginSummary[];
  process: CoffeeProcess | null;
  /** Flavours as the bag prints them. */
  notes: string[];
}

const hasWords = (text: string) => text === '' || searchWordsOf(text).length > 0;
const naming = (length: { min?: number; max: number }) =>
  publicText(length).pipe(z.string().refine(hasWords, problem('no-words')));

/** What describes a coffee, for a suggestion, a moderator's correction and an imported row alike. */
export const coffeeFields = z.object({
  name: naming(COFFEE_LIMITS.name),
  /** Empty when it is not known. */
  brandName: naming({ max: COFFEE_LIMITS.brandName.max }),
  originIds: z
    .array(idSchema)
    .max(COFFEE_LIMITS.origins)
    .transform((ids) => uniq(ids)),
  process: z.enum(COFFEE_PROCESSES).nullable(),
  notes: z
    .array(publicText(COFFEE_LIMITS.flavour))
    .max(COFFEE_LIMITS.flavours)
    .transform((flavours) => uniqBy(flavours, foldForSearch)),
});
export type CoffeeFields = z.infer<typeof coffeeFields>;

export const brandFields = z.object({
  name: naming(COFFEE_LIMITS.brandName),
  type: z.enum(BRAND_TYPES),
});
export type BrandFields = z.infer<typeof brandFields>;

/** A member has the bag in hand, so they can name its roaster. */
export const suggestionFields = coffeeFields.extend({ brandName: brandFields.shape.name });

export function fieldsOfCoffee({ name, brand, origins, process, notes }: Coffee): CoffeeFields {
  return {
    name,
    brandName: brand?.name ?? '',
    originIds: origins.map(({ id }) => id),
    process,
    notes,
  };
}

/** Two descriptions of one coffee as one: the first, with its blanks filled from the second. */
export function mergeCoffeeFields(first: CoffeeFields, second: CoffeeFields): CoffeeFields {
  return {
    name: first.name,
    brandName: first.brandName || second.brandName,
    originIds: first.originIds.length > 0 ? first.originIds : second.originIds,
    process: first.process ?? second.process,
    notes: first.notes.length > 0 ? first.notes : second.notes,
  };
}

/** "Kakao, fındık ve karamel" as three flavours. */
export function splitFlavours(text: string): string[] {
  return text
    .split(/[,;/|·•&\n]|\s(?:ve|and|[-–])\s/i)
    .map((flavour) => flavour.trim())
    .filter(Boolean);
}

export function searchedTextsOf({
  name,
  brand,
  origins,
  notes,
}: Omit<Coffee, 'sortKey'>): string[] {
  return [name, brand?.name ?? '', ...origins.flatMap(namesOfOrigin), ...notes];
}

export function isSingleOrigin({ origins }: Pick<Coffee, 'origins'>): boolean {
  return uniq(origins.map(({ countryId }) => countryId)).length === 1;
}
