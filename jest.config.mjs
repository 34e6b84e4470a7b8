// Packages that reach a phone as ES modules, Flow or TypeScript, by the start of their name.
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@rnmapbox',
  '@sentry/react-native',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  '@?firebase',
  'marked',
  'supercluster',
  'kdbush',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests/native'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/tests/native/support/nativeModules.ts'],
  // Firestore's phone build talks through React Native's XMLHttpRequest, which has a native half.
  moduleNameMapper: { '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore' },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '\\.cjs\\.js$'],
});

export default {
  projects: ['ios', 'android'].map(project),
  maxWorkers: 2,
  testTimeout: 300_000,
  // RTK Query leaves timers of several minutes for the replies that it will drop.
  forceExit: true,
  collectCoverage: Boolean(process.env.COVERAGE),
  coverageReporters: ['json'],
  coverageDirectory: '.local/coverage/jest',
};
