import { foldForSearch } from './text';

const ABUSIVE_WORDS = /\b(orospu|siktir|fuck)/;

export function isAbusive(text: string): boolean {
  return ABUSIVE_WORDS.test(foldForSearch(text));
}
