import type { en } from './en';

export const tr: typeof en = {
  problems: { 'outside-turkey': 'İğneyi Türkiye sınırları içine koy.' },
  refusals: { 'own-venue': 'Kendi mekânını öneremezsin.' },
};
