import { distance as editDistance } from 'fastest-levenshtein';
import { uniq } from 'es-toolkit/array/uniq';
import { beginningsOf, searchWordsOf } from '../catalogue';

export const DUPLICATE_VENUE_RADIUS_KM = 0.2;
export const MAX_DUPLICATES_SHOWN = 3;
const LETTERS_PER_TYPO = 5;
const SHORTEST_CONTAINED_NAME = 4;
const LONGEST_SEARCH_TERM = 10;

/** Words that say what a place is, not which one. */
const GENERIC_WORDS = new Set(
  'and cafe caffe co coffee evi house kafe kahve kahvecisi kahvesi roasters roastery shop the ve'.split(
    ' ',
  ),
);

/** Apostrophes join, so that "Ada'nın" is also found as "adanin". */
const wordsOf = (text: string) => searchWordsOf(text.replace(/['’`]/g, ''));

/** Every beginning of every word: what the search index holds for a name. */
export const venueSearchTerms = (name: string): string[] =>
  uniq(wordsOf(name).flatMap((word) => beginningsOf(word, LONGEST_SEARCH_TERM)));

/** A name matches when each typed word begins one of its words. */
export function venueNameSearch(text: string) {
  const typed = wordsOf(text);
  const rarity = (word: string) => (GENERIC_WORDS.has(word) ? 0 : word.length);
  const [rarest] = [...typed].sort((a, b) => rarity(b) - rarity(a));
  return {
    /** What to ask the index for. Undefined when the text has no word. */
    term: beginningsOf(rarest ?? '', LONGEST_SEARCH_TERM).at(-1),
    matches: (name: string): boolean =>
      typed.every((start) => wordsOf(name).some((word) => word.startsWith(start))),
  };
}

function essenceOf(name: string): string {
  const words = wordsOf(name);
  return words.filter((word) => !GENERIC_WORDS.has(word)).join('') || words.join('');
}

/** Whether two names could be one cafe's: "Kuytu Kahve", "Cafe Kuytu Moda" and "Kuyto". */
export function areSimilarVenueNames(first: string, second: string): boolean {
  const [a, b] = [essenceOf(first), essenceOf(second)];
  const letters = Math.min(a.length, b.length);
  const isContained = letters >= SHORTEST_CONTAINED_NAME && (a.includes(b) || b.includes(a));
  return isContained || editDistance(a, b) <= Math.floor(letters / LETTERS_PER_TYPO);
}
