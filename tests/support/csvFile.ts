import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** A file with this content, for the length of one test. */
export function csvFile(content) {
  const folder = mkdtempSync(join(tmpdir(), 'bahane-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'rows.csv'), content);
  return join(folder, 'rows.csv');
}
