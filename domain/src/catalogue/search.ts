import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { foldForSearch } from '../kernel';

const TERM_LENGTH = { min: 2, max: 8 };
const MAX_QUERY_TERMS = 6;
const SHORTEST_TERM_WITH_TYPO = 4;

/** With the index of origins, a search reads at most 25 documents, or 27 with a typo. */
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

export function hasAllTerms(
  texts: string[],
  terms: string[],
  begins = (word: string, term: string) => word.startsWith(term),
): boolean {
  const words = searchWordsOf(texts.join(' '));
  return terms.every((term) => words.some((word) => begins(word, term)));
}

/** What to ask for in turn, until something is found: a typo spoils no beginning before it. */
export function widerAndWider(terms: string[]): string[][] {
  const cutTo = (length: number) =>
    uniq(terms.flatMap((term) => beginningsOf(term, length).slice(-1)));
  return uniqBy([terms, cutTo(SHORTEST_TERM_WITH_TYPO), cutTo(TERM_LENGTH.min)], String);
}

/** But for one letter that is wrong, extra or missing, or two that are swapped. */
function nearlyBegins(word: string, term: string): boolean {
  const at = term.split('').findIndex((letter, index) => letter !== word[index]);
  if (at === -1) return true;
  if (term.length < SHORTEST_TERM_WITH_TYPO) return false;
  const [right, typed, rest] = [word.charAt(at), term.charAt(at), term.slice(at + 1)];
  const mended = [right + rest, rest, right + typed + rest, rest.charAt(0) + typed + rest.slice(1)];
  return mended.some((ending) => word.startsWith(ending, at));
}

/** The items that have all the terms or, if none does, those that have them but for typos. */
export function closestMatches<Item>(
  items: Item[],
  textsOf: (item: Item) => string[],
  terms: string[],
): Item[] {
  const exact = items.filter((item) => hasAllTerms(textsOf(item), terms));
  if (exact.length > 0) return exact;
  return items.filter((item) => hasAllTerms(textsOf(item), terms, nearlyBegins));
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
