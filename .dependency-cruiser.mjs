import { readFileSync } from 'node:fs';

const CONTEXTS = [
  'places',
  'account',
  'membership',
  'safety',
  'notifications',
  'matching',
  'catalogue',
  'spots',
  'chat',
  'events',
  'business',
  'ads',
  'moderation',
];

const anyOf = (names) => `(${names.join('|')})`;
const LAYER = anyOf(['domain/src', 'functions/src', 'app/src/core', 'app/src/ui']);
const CONTEXT = anyOf(CONTEXTS);
const TEST = '\\.test\\.tsx?$';
const packages = (...names) => `node_modules/${anyOf(names)}/`;
const domain = JSON.parse(readFileSync('domain/package.json', 'utf8'));
const PURE = packages(...Object.keys(domain.dependencies));

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const mayImportOnly = (name, folder, allowed) =>
  forbid(name, { path: folder, pathNot: TEST }, { pathNot: [folder, ...allowed] });

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'the-release-needs-no-dev-tooling',
      { path: '^(domain|functions|app|ops)/', pathNot: TEST },
      { path: '^(dev|tests|e2e|bench)/' },
    ),
    mayImportOnly('domain-is-pure', '^domain/src/', [PURE]),
    mayImportOnly('core-knows-no-sdk-or-view', '^app/src/core/', [
      '^domain/',
      PURE,
      packages('@reduxjs', 'react'),
    ]),
    // A port may be a component, such as the map.
    forbid(
      'core-takes-only-types-from-react',
      { path: '^app/src/core/' },
      { path: packages('react'), dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'platform-knows-no-screen',
      { path: '^app/src/platform/' },
      { path: `^app/src/ui/(${CONTEXT}|navigation)/` },
    ),
    forbid(
      'screens-reach-services-through-core',
      { path: '^app/src/ui/' },
      { path: ['^app/src/platform/', packages('firebase', '@sentry', '@rnmapbox')] },
    ),
    forbid(
      'app-and-server-share-only-domain',
      { path: '^(app|functions)/' },
      { path: '^(app|functions|ops)/', pathNot: '^$1/' },
    ),
    forbid(
      'foundations-know-no-context',
      { path: `^${LAYER}/(kernel|runtime|design)/`, pathNot: TEST },
      { path: `^$1/${CONTEXT}/` },
    ),
    forbid(
      'contexts-meet-through-their-index',
      { path: `^${LAYER}/${CONTEXT}/` },
      { path: `^$1/${CONTEXT}/`, pathNot: ['^$1/$2/', `^$1/${CONTEXT}/index\\.ts$`] },
    ),
    ...CONTEXTS.slice(0, -1).map((context, position) =>
      forbid(
        `${context}-imports-only-earlier-contexts`,
        { path: `^${LAYER}/${context}/` },
        { path: `^$1/${anyOf(CONTEXTS.slice(position + 1))}/` },
      ),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(functions/dist|dev/public)/' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
