import type {
  Brand,
  Coffee,
  CoffeeSuggestion,
  Origin,
  OriginIndex,
  SearchTerms,
  ShelfItem,
} from '@bahane/domain';
import { collection } from '../runtime';

/** A coffee with the fields that only queries use. */
export interface StoredCoffee extends Coffee {
  terms: SearchTerms;
  /** Its regions and their countries. */
  originIds: string[];
  isSingleOrigin: boolean;
  /** The same for every spelling of its brand and its name. */
  nameKey: string;
  companyPrefixes: string[];
}

export const coffees = collection<StoredCoffee>('coffees');
export const brands = collection<Brand & { terms: SearchTerms }>('brands');
/** One document per GTIN, so that no two coffees can hold the same code. */
export const barcodes = collection<{ coffeeId: string }>('barcodes');
export const origins = collection<Origin>('origins');
export const originIndex = collection<OriginIndex>('originIndex');
export const shelfItems = collection<ShelfItem>('shelfItems');
export const suggestions = collection<CoffeeSuggestion>('suggestions');
