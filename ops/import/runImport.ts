import type { Firestore } from 'firebase-admin/firestore';
import { RowRefusal, type Importer } from './importer';
import { readTable, type TableRow } from './readTable';

const BATCH_SIZE = 150;

export type Tally = Record<
  'valid' | 'added' | 'updated' | 'unchanged' | 'repeated' | 'skipped' | 'refused',
  number
>;

export interface ImportOptions {
  /** Null is a dry run. */
  db: Firestore | null;
  now: number;
  /** Hears of warnings, of each row that is left out and, in a dry run, of each row that would be saved. */
  report: (line: number, message: string) => void;
  onProgress?: (tally: Tally) => void;
}

function tryToRead<Column extends string, Row>(
  importer: Importer<Column, Row>,
  { cells }: TableRow<Column>,
) {
  try {
    return !cells || cells instanceof RowRefusal ? cells : importer.read(cells);
  } catch (error) {
    if (error instanceof RowRefusal) return error;
    throw error;
  }
}

/** Imports a file of any length, holding one batch of rows and the keys seen so far. */
export async function runImport<Column extends string, Row>(
  importer: Importer<Column, Row>,
  file: string,
  { db, now, report, onProgress }: ImportOptions,
): Promise<Tally> {
  const tally: Tally = {
    valid: 0,
    added: 0,
    updated: 0,
    unchanged: 0,
    repeated: 0,
    skipped: 0,
    refused: 0,
  };
  const lineOfKey = new Map<string, number>();
  const waiting: { line: number; row: Row }[] = [];

  function count(kind: keyof Tally | RowRefusal, line: number, message?: string) {
    if (kind instanceof RowRefusal) return count('refused', line, `refused: ${kind.message}`);
    tally[kind]++;
    if (message) report(line, message);
  }

  function accept(row: Row, line: number) {
    const earlier = lineOfKey.get(importer.keyOf(row));
    if (earlier) return count('repeated', line, `left out: it repeats line ${earlier}`);
    lineOfKey.set(importer.keyOf(row), line);
    const warning = importer.warningOf?.(row);
    if (warning) report(line, warning);
    if (db) waiting.push({ line, row });
    else count('valid', line, importer.describe(row));
  }

  async function saveWaiting() {
    const batch = waiting.splice(0);
    if (!db || batch.length === 0) return;
    const outcomes = await importer.save(
      db,
      batch.map(({ row }) => row),
      now,
    );
    outcomes.forEach((outcome, index) => count(outcome, batch[index]?.line ?? 0));
    onProgress?.(tally);
  }

  for await (const tableRow of readTable(file, importer)) {
    const row = tryToRead(importer, tableRow);
    if (row instanceof RowRefusal) count(row, tableRow.line);
    else if (row === null) count('skipped', tableRow.line);
    else accept(row, tableRow.line);
    if (waiting.length === BATCH_SIZE) await saveWaiting();
  }
  await saveWaiting();
  return tally;
}
