import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { foldForSearch } from '../kernel';

const TERM_LENGTH = { min: 2, max: 8 };
const MAX_QUERY_TERMS = 6;

/** With the index of origins, a search reads at most 25 documents. */
export const CATALOGUE_SEARCH_LIMITS = { coffees: 19, brands: 5 };

/**
 * Every beginning of every word, as the keys of a map. Firestore can require any number of map
 * keys at once, where an array would allow one, so a search for several words stays exact.
 */
export type SearchTerms = Record<string, true>;

export function searchWordsOf(text: string): string[] {
  return foldForSearch(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Shortest first, in whole letters: Firestore refuses half of a letter such as 𝓚. */
export function beginningsOf(word: string, longest: number): string[] {
  const letters = Array.from(word).slice(0, longest);
  return letters.map((_, last) => letters.slice(0, last + 1).join(''));
}

const termsOfWord = (word: string) =>
  beginningsOf(word, TERM_LENGTH.max).slice(TERM_LENGTH.min - 1);

export function searchTermsOf(texts: string[]): SearchTerms {
  const beginnings = searchWordsOf(texts.join(' ')).flatMap(termsOfWord);
  return Object.fromEntries(beginnings.map((term) => [term, true]));
}

/** The terms that a result must all have. None while the text is too short to search. */
export function queryTermsOf(text: string): string[] {
  const longest = searchWordsOf(text).flatMap((word) => termsOfWord(word).slice(-1));
  return uniq(longest).slice(0, MAX_QUERY_TERMS);
}

export function hasAllTerms(texts: string[], terms: string[]): boolean {
  const words = searchWordsOf(texts.join(' '));
  return terms.every((term) => words.some((word) => word.startsWith(term)));
}

/** Those that match by their own name come before those that match by roaster, origin or note. */
export function namedMatchesFirst<Item extends { name: string; sortKey: string }>(
  items: Item[],
  terms: string[],
): Item[] {
  return sortBy(items, [({ name }) => Number(!hasAllTerms([name], terms)), 'sortKey']);
}

const AFTER_THEIR_PLAIN_LETTER = /[çğiöşü]/g;

/** Firestore orders by code point. This key makes that the Turkish alphabet, and then the id. */
export function sortKeyOf(name: string, id: string): string {
  const lower = name.replace(/İ/g, 'i').replace(/I/g, 'ı').toLowerCase();
  return `${foldForSearch(lower.replace(AFTER_THEIR_PLAIN_LETTER, '$&~'))}  ${id}`;
}
