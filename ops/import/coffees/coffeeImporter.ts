import type { Importer } from '../importer';
import { HEADINGS, readRow, type CoffeeRow, type Column } from './readRow';
import { saveRows } from './saveRows';

export const coffeeImporter: Importer<Column, CoffeeRow> = {
  headings: HEADINGS,
  required: ['barcode', 'name'],
  // These two tell an Open Food Facts export: tab-separated without quotes, and of every food.
  unquotedIf: 'created_t',
  onlyRowsWith: { heading: 'categories_tags', value: /\ben:coffees\b/ },
  read: readRow,
  keyOf: ({ gtins }) => gtins[0],
  describe: ({ gtins, name, brand, origins, process, notes }) =>
    [
      gtins[0],
      name,
      brand?.name,
      origins.map(({ id }) => id).join(' + '),
      process,
      notes.join(', '),
    ]
      .filter(Boolean)
      .join(' · '),
  warningOf: ({ unrecognised }) =>
    unrecognised.length > 0 ? `taken without its unknown ${unrecognised.join(' and ')}` : undefined,
  save: saveRows,
};
