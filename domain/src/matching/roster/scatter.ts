import murmur from '@emotion/hash';

const HASH_RADIX = 36;
const HASH_RANGE = 2 ** 32;

/** A number from 0 up to 1 that looks random, and is always the same for the same words. */
export function scatter(...words: (string | number)[]): number {
  return parseInt(murmur(words.join(' ')), HASH_RADIX) / HASH_RANGE;
}
