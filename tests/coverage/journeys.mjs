import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { mergeProcessCovs } from '@bcoe/v8-coverage';
import { convert } from 'ast-v8-to-istanbul';
import { globSync } from 'tinyglobby';
import { parseAstAsync } from 'vitest/node';

export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** Chromium's counts from every phone of the last run, traced from each bundle to its sources. */
export function journeyCoverage() {
  const { result } = mergeProcessCovs(globSync('.local/journeys/coverage/*.json').map(readJson));
  return Promise.all(
    result.map(({ url, functions }) => {
      const bundle = resolve(join('.local/web', new URL(url).pathname));
      const code = readFileSync(bundle, 'utf8');
      const map = readJson(`${bundle}.map`);
      // Metro names sources from the repository's root.
      const sources = map.sources.map((source) => pathToFileURL(join(process.cwd(), source)).href);
      return convert({
        code,
        ast: parseAstAsync(code),
        sourceMap: { ...map, sources },
        coverage: { url: pathToFileURL(bundle).href, functions },
      });
    }),
  );
}
