import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import express, { type Router } from 'express';
import { glob } from 'tinyglobby';
import { publishBarcodeDecoder } from './barcodeDecoder';
import { expoExport } from './expo';
import { localPath, ROOT } from './paths';

const FOLDER = localPath('web');

async function fingerprintSources() {
  const files = await glob(['{domain,app,dev}/**', 'package-lock.json', 'firestore.indexes.json'], {
    cwd: ROOT,
    ignore: ['**/node_modules', '**/{android,ios}', '**/*.test.ts'],
  });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(join(ROOT, file)));
  return hash.digest('hex');
}

/** Exports the dev entry for the web, unless the last export was made from the same sources. */
export async function exportWeb() {
  await publishBarcodeDecoder();
  const maps = process.env.COVERAGE ? ['--source-maps'] : [];
  const marker = join(FOLDER, (await fingerprintSources()) + maps.join());
  if (existsSync(marker)) return;
  await expoExport('dev', ['--platform', 'web', ...maps, '--no-minify', '--output-dir', FOLDER]);
  await writeFile(marker, '');
}

/** Serves the export. A page that is not a file is a deep link, and gets the app. */
export function serveWebExport(routes: Router) {
  routes.use(express.static(FOLDER), (request, response, next) => {
    if (request.headers.accept?.includes('text/html'))
      response.sendFile('index.html', { root: FOLDER });
    else next();
  });
}
