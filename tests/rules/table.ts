import { basename } from 'node:path';
import { mapKeys } from 'es-toolkit';
import type { Row } from './row';

/** The `rows` of each file in ./rows. */
export const rowsByContext = mapKeys(
  import.meta.glob<Row[]>('./rows/*.ts', { eager: true, import: 'rows' }),
  (_, file) => basename(file, '.ts'),
);
