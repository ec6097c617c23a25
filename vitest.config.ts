import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,apps/editor,tests,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'tests/release/**'],
    globalSetup: 'tests/support/postgres.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
