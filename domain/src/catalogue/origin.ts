import type { TasteNote } from '../account';
import type { Language } from '../kernel';
import type { CoffeeProcess } from './process';
import { closestMatches, searchWordsOf } from './search';

export type InBothLanguages = Record<Language, string>;

/** The kinds of landscape that are drawn for an origin. */
export const TERRAINS = [
  'highland',
  'peaks',
  'volcano',
  'lake',
  'forest',
  'savanna',
  'terraces',
  'island',
] as const;
export type Terrain = (typeof TERRAINS)[number];

export const CONTINENTS = ['africa', 'americas', 'asia'] as const;

/** A country, or a region of one, as lists and coffees show it. */
export interface OriginSummary {
  id: string;
  countryId: string;
  country: InBothLanguages;
  /** Null for the country as a whole. */
  region: InBothLanguages | null;
  continent: (typeof CONTINENTS)[number];
  terrain: Terrain;
  /** A typical altitude of its farms. */
  altitudeM: number | null;
  tasteNotes: TasteNote[];
}

/** `origins/{id}`: product content, loaded by the operator. */
export interface Origin extends OriginSummary {
  /** Markdown. */
  story: InBothLanguages;
  /** The main harvest, in months from 1 to 12. It may run over the new year. */
  harvest: { from: number; to: number };
  varieties: string[];
  processes: CoffeeProcess[];
}

/** Every origin in one document, so that listing or searching them is one read. */
export interface OriginIndex {
  origins: OriginSummary[];
}

export const ORIGIN_INDEX_ID = 'all';

export const originName = ({ region, country }: OriginSummary, language: Language) =>
  (region ?? country)[language];

export function namesOfOrigin({ region, country }: OriginSummary): string[] {
  return [...Object.values(region ?? {}), ...Object.values(country)];
}

export function searchOrigins(origins: OriginSummary[], text: string): OriginSummary[] {
  const words = searchWordsOf(text);
  return words.length > 0 ? closestMatches(origins, namesOfOrigin, words) : [];
}

export function isHarvestMonth({ from, to }: Origin['harvest'], month: number): boolean {
  return from <= to ? month >= from && month <= to : month >= from || month <= to;
}
