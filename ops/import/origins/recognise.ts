import { searchWordsOf, type OriginSummary } from '@bahane/domain';
import { once } from 'es-toolkit';
import { writtenOrigins } from './content';

const asWholeWords = (text: string) => ` ${searchWordsOf(text).join(' ')} `;

const spellings = once(() =>
  writtenOrigins().map(({ summary, names }) => ({ summary, names: names.map(asWholeWords) })),
);

/** The origins that a text names. "Etiyopya Guji" is one origin: the region. */
export function recogniseOrigins(text: string): OriginSummary[] {
  const words = asWholeWords(text);
  const named = spellings()
    .filter(({ names }) => names.some((name) => words.includes(name)))
    .map(({ summary }) => summary);
  return named.filter(
    ({ id }) => !named.some(({ region, countryId }) => region && countryId === id),
  );
}
