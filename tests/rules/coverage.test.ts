import { readFileSync } from 'node:fs';
import { difference } from 'es-toolkit';
import { globSync } from 'tinyglobby';
import { expect, it } from 'vitest';
import '../../functions/src/createServer';
import { declaredCollections } from '../../functions/src/runtime';
import { RULES } from './harness';
import { rowsByContext } from './table';

const normalised = (path) => path.replace(/\{\w+\}/g, '{id}');
const tested = Object.values(rowsByContext).flatMap((rows) =>
  rows.map(({ collection }) => normalised(collection)),
);

/** The collection of each `match` block. Blocks nest as they are indented. */
function matchedCollections() {
  let open = [];
  const paths = [...RULES.matchAll(/^( *)match (\S+) \{/gm)].map(([, indent, path]) => {
    open = [...open.filter((block) => block.indent.length < indent.length), { indent, path }];
    const [, ...insideDatabase] = open;
    return insideDatabase.map((block) => block.path).join('');
  });
  return paths.filter(Boolean).map((path) => path.split('/').slice(1, -1).join('/'));
}

it.each([
  ['the server declares', declaredCollections()],
  ['the rules match', matchedCollections()],
])('has a row for every collection that %s', (_, collections) => {
  expect(collections).toContain('profiles');
  expect(difference(collections.map(normalised), tested)).toEqual([]);
});

it('finds no collection that the server opens without declaring it', () => {
  const opening = globSync('functions/src/**/*.ts').filter((file) =>
    /\.collection\(|\bdb\.doc\(/.test(readFileSync(file, 'utf8')),
  );
  expect(opening).toEqual(['functions/src/runtime/collection.ts']);
});
