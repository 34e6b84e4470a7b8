import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const readText = (...path) => readFileSync(join(...path), 'utf8');
export const readJson = (...path) => JSON.parse(readText(...path));

/** Those of a source map's sources that must never ship. */
export const devToolingIn = (sources) =>
  sources.filter((source) => /^[./]*(dev|tests|e2e|bench)\/|@bahane\/dev/.test(source));
