import ts from 'typescript';
import { expect, it } from 'vitest';
import { readJson } from './support';

/** Asks the compiler which `collection<Doc>(path)` declarations have a `purgeAt` in their Doc. */
function purgeableCollections() {
  const { options } = ts.convertCompilerOptionsFromJson(
    readJson('tsconfig.base.json').compilerOptions,
    '.',
  );
  const program = ts.createProgram(['functions/src/createServer.ts'], { ...options, types: [] });
  const checker = program.getTypeChecker();
  const names = [];

  function visit(node) {
    if (ts.isCallExpression(node) && node.expression.text === 'collection') {
      const doc = checker.getTypeFromTypeNode(node.typeArguments[0]);
      if (doc.getProperty('purgeAt')) names.push(node.arguments[0].text.split('/').at(-1));
    }
    node.forEachChild(visit);
  }
  program
    .getSourceFiles()
    .filter(({ fileName }) => fileName.includes('functions/src/'))
    .forEach(visit);
  return names;
}

it('gives every collection with a purgeAt its TTL policy, and no other', () => {
  const policies = readJson('firestore.indexes.json')
    .fieldOverrides.filter(({ ttl }) => ttl)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

  expect(policies).toContain('signInCodes.purgeAt');
  expect(new Set(policies)).toEqual(
    new Set(purgeableCollections().map((name) => `${name}.purgeAt`)),
  );
});
