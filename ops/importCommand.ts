import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { SECOND } from '@bahane/domain';
import { partition, throttle } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import { coffeeImporter } from './import/coffees/coffeeImporter';
import { writtenOrigins } from './import/origins/content';
import { loadOrigins } from './import/origins/loadOrigins';
import { runImport, type ImportOptions, type Tally } from './import/runImport';
import { venueImporter } from './import/venues';
import { connectToProject, OperatorError } from './project';

const FILE_IMPORTS: Record<string, (file: string, options: ImportOptions) => Promise<Tally>> = {
  coffees: (file, options) => runImport(coffeeImporter, file, options),
  venues: (file, options) => runImport(venueImporter, file, options),
};

const USAGE = `Usage: npm run import -- ${Object.keys(FILE_IMPORTS).join('|')} FILE [--dry-run] [--project ID]
       npm run import -- origins [--dry-run] [--project ID]

  --dry-run   Show how each row is read, and save nothing. Needs no backend.
  --project   The Firebase project to fill. Without it, the local emulators.

Exits with 2 when some rows were refused; the others are imported.`;

const SOME_ROWS_REFUSED = 2;
const PROGRESS_INTERVAL = 2 * SECOND;

const summaryOf = (tally: Partial<Tally>) =>
  Object.entries(tally)
    .filter(([, rows]) => rows > 0)
    .map(([kind, rows]) => `${rows} ${kind}`)
    .join(', ') || 'No rows under the header';

async function importOrigins(db: ImportOptions['db']) {
  const [regions, countries] = partition(writtenOrigins(), ({ origin }) => origin.region !== null);
  if (db) await loadOrigins(db);
  console.log(
    `${regions.length} regions in ${countries.length} countries ${db ? 'loaded' : 'are valid'}.`,
  );
}

export async function importCommand(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean' },
      project: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  const [kind = '', file, ...surplus] = positionals;
  const openDb = () => (values['dry-run'] ? null : getFirestore(connectToProject(values.project)));

  if (kind === 'origins' && !file) return importOrigins(openDb());
  const importFile = FILE_IMPORTS[kind];
  if (!importFile || !file || surplus.length > 0) throw new OperatorError(USAGE);
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const tally = await importFile(resolve(process.env.INIT_CWD ?? '', file), {
    db: openDb(),
    now: Date.now(),
    report: (line, message) => console.log(`Line ${line}: ${message.replace(/\p{Cc}/gu, ' ')}`),
    onProgress: throttle(
      (soFar: Tally) => console.error(`So far: ${summaryOf(soFar)}`),
      PROGRESS_INTERVAL,
      { edges: ['leading'] },
    ),
  });
  console.log(`${summaryOf(tally)}.${values['dry-run'] ? ' Nothing was saved.' : ''}`);
  if (tally.refused > 0) process.exitCode = SOME_ROWS_REFUSED;
}
