import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

// Node and Chromium have all of these, so no test would notice.
const MISSING_ON_HERMES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
  ...['formatRange', 'formatToParts', 'toSorted'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { object: 'Array', property: 'fromAsync' },
].map((ban) => ({ ...ban, message: 'Hermes lacks it or gets it wrong.' }));

const HANDED_IN = 'The domain is pure: take the time or the randomness as an argument.';
const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';

export default defineConfig(
  globalIgnores(['.local', '**/dist', '**/.expo', '{app,dev/phone}/{android,ios}', 'dev/public']),
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    ignores: ['dev/{functions,scenarios,seed,stack}/**'],
    extends: [expo],
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      // An early `return done()` is this code's style, and `void` is RTK Query's "no argument".
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-invalid-void-type': 'off',
      // `Record<never, never>` is how libraries are told "no fields".
      '@typescript-eslint/no-generated-empty-object-type': 'off',
      // react-native-svg deprecates x and y as transforms, which also marks a Rect's position.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowAny: false, allowNullish: false },
      ],
    },
  },
  {
    files: TESTS.map((tests) => [tests, '**/*.{ts,tsx}']),
    extends: [typescript.configs.recommended],
  },
  {
    // The type check and the import rules already do the work of these, and far faster.
    rules: Object.fromEntries(
      [
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['{app,domain}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        ...['@expo/vector-icons', 'date-fns', 'es-toolkit', 'zod'].map((name) => ({
          name,
          message: 'Metro would bundle all of it. Import a subpath, like es-toolkit/array/chunk.',
        })),
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/src/ui/design/tokens.ts', 'app/app.config.ts'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
          message: 'Colours are named in ui/design/tokens.ts.',
        },
      ],
    },
  },
  {
    files: ['domain/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES,
        { object: 'Date', property: 'now', message: HANDED_IN },
        { object: 'Math', property: 'random', message: HANDED_IN },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: HANDED_IN },
      ],
    },
  },
  // fast-check's plugin that replaces `unbiased` does not apply to `sample`.
  { files: ['bench/**/*.ts'], rules: { '@typescript-eslint/no-deprecated': 'off' } },
);
