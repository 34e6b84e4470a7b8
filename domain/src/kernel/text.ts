export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One spelling for all the ways a word is typed: any case, any of i, ı, İ and I, no accents. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/\s+/g, ' ')
    .trim();
}

export function upperCase(text: string, language: Language): string {
  return (language === 'tr' ? text.replace(/i/g, 'İ') : text).toUpperCase();
}

const turkishOrder = new Intl.Collator('tr');

export function compareTurkish(a: string, b: string): number {
  return turkishOrder.compare(a, b);
}
