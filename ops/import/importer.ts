import type { Firestore } from 'firebase-admin/firestore';

/** Why one row cannot be imported. The other rows still are. */
export class RowRefusal extends Error {}

export type Outcome = 'added' | 'updated' | 'unchanged' | RowRefusal;

export interface TableShape<Column extends string> {
  /** The headings that each column goes by, best first. Case, accents and punctuation are ignored. */
  headings: Record<Column, readonly string[]>;
  /** The header is the first row that has all of these. */
  required: readonly NoInfer<Column>[];
  /** A heading found only in a source that never quotes, where a `"` is part of the text. */
  unquotedIf?: string;
  /** In a file that has this heading, rows without the value are skipped. */
  onlyRowsWith?: { heading: string; value: RegExp };
}

export interface Importer<Column extends string, Row> extends TableShape<Column> {
  /** Cells are trimmed, and empty for a missing column. Throws a RowRefusal; null skips the row. */
  read(cells: Record<Column, string>): Row | null;
  /** A row that has the key of an earlier one is a repeat, and is left out. */
  keyOf(row: Row): string;
  /** One line for a dry run: the row as it was understood. */
  describe(row: Row): string;
  /** What of an accepted row could not be used. */
  warningOf?(row: Row): string | undefined;
  /** Saves one batch, harmlessly if it was saved before. Returns each row's outcome, in order. */
  save(db: Firestore, rows: Row[], now: number): Promise<Outcome[]>;
}
