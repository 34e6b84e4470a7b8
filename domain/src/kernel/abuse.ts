import { once } from 'es-toolkit/function/once';
import { ABUSIVE_SPELLINGS, ABUSIVE_TERMS } from './abusiveTerms';

// Digits, signs, and Cyrillic and Greek letters that stand in for ours. `I` is a stroke that may be
// read as i, ı or l.
const LOOK_ALIKES = {
  a: '4@аα',
  b: 'вβ',
  c: 'с¢',
  e: '3€еε',
  h: 'н',
  I: '1!|іι',
  k: 'кκ',
  m: 'м',
  o: '0оοø',
  p: 'рρ',
  s: '5$ѕ',
  t: '7тτ',
  u: 'υμ',
  y: 'у',
};
const LETTER_FOR = new Map(
  Object.entries(LOOK_ALIKES).flatMap(([letter, signs]) =>
    Array.from(signs, (sign) => [sign, letter]),
  ),
);

/** What else a term's letter may be typed as. It is one way: ı is never read as i, nor ş as s. */
const TYPED_AS: Record<string, string> = {
  ç: 'c',
  ğ: 'g',
  ı: 'iI',
  i: 'I',
  l: 'I',
  ö: 'o',
  ş: 's',
  ü: 'u',
  u: 'üv',
};

const withoutAccent = (letter: string) => letter.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

function readLookAlikes(word: string): string {
  if (!/\p{L}/u.test(word)) return word;
  const unpunctuated = word.replace(/^!+|!+(?![\p{L}\d!])/gu, ' ');
  return Array.from(unpunctuated, (sign) => LETTER_FOR.get(sign) ?? sign).join('');
}

/** The words as they would be read, with one space around each. */
function wordsOf(text: string): string {
  const words = text
    .normalize('NFKC')
    .replace(/[^I]+/g, (letters) => letters.toLowerCase())
    .replace(/[^çğöşü]+/g, withoutAccent)
    // What follows an apostrophe is an ending, and must not join the next word: "it's hit".
    .replace(/(\p{L})['’]\p{L}+/gu, '$1')
    .replace(/\S+/g, readLookAlikes)
    .replace(/[^a-zçğıöşüI\d*]+/g, ' ');
  return ` ${words} `;
}

/** Matches a term with its letters repeated or starred, and either spread out or with a suffix. */
function patternOf(term: string, typedAs: Record<string, string>): RegExp {
  const stem = term.replace('*', '');
  const letters = Array.from(stem, (letter, index) => {
    if (letter === ' ') return ' ?';
    // Of a double letter only the second repeats without bound, which keeps the match linear.
    const typed = `[${letter}${typedAs[letter] ?? ''}]${stem[index + 1] === letter ? '{1,3}' : '+'}`;
    return index > 0 && index < stem.length - 1 ? `(?:${typed}|\\*)` : typed;
  });
  const spreadOut = `${letters.join('[ *]?')}[ *]`;
  const forms = term.endsWith('*') ? [letters.join(''), spreadOut] : [spreadOut];
  return new RegExp(`[ *](?:${forms.join('|')})`);
}

const abusivePatterns = once(() => [
  ...ABUSIVE_TERMS.map((term) => patternOf(term, TYPED_AS)),
  ...ABUSIVE_SPELLINGS.map((term) => patternOf(term, { i: 'I' })),
]);

/** Whether a text holds profanity or a slur, in Turkish or English. A term must begin a word. */
export function isAbusive(text: string): boolean {
  const words = wordsOf(text);
  return abusivePatterns().some((pattern) => pattern.test(words));
}
