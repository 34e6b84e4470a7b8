import { defineConfig } from 'vitest/config';
import { LISTENER_PATIENCE, SECOND_CHANCES } from './tests/support/patience.mts';

const againstEmulators = {
  globalSetup: 'tests/support/emulators.ts',
  testTimeout: 300_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: LISTENER_PATIENCE } },
  // Only for an answer that never came. A wrong one fails at once.
  retry: { count: SECOND_CHANCES, condition: /^(Timed out in waitUntil!|unavailable|slow)$/ },
};

export default defineConfig({
  test: {
    maxWorkers: 2,
    // Loading the server anew for each file takes longer than most files' tests.
    isolate: false,
    restoreMocks: true,
    silent: 'passed-only',
    teardownTimeout: 30_000,
    coverage: {
      enabled: Boolean(process.env.COVERAGE),
      include: ['{domain,functions,app}/src/**/*.{ts,tsx}', 'ops/**/*.ts'],
      exclude: ['**/*.test.ts'],
      reporter: 'json',
      reportsDirectory: '.local/coverage/vitest',
      reportOnFailure: true,
    },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{domain,functions,app,dev,ops,bench}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['tests/{server,store}/**/*.test.ts'],
          ...againstEmulators,
        },
      },
      {
        extends: true,
        test: { name: 'rules', include: ['tests/rules/**/*.test.ts'], ...againstEmulators },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['tests/release/*.test.ts'],
          hookTimeout: 900_000,
          testTimeout: 120_000,
        },
      },
    ],
  },
});
