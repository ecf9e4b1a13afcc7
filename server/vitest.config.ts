import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    globalSetup: './tests/support/globalSetup.ts',
    // Each test file opens its own pools; this keeps their sum below PostgreSQL's default max_connections of 100.
    maxWorkers: 3,
    // Each file has its own database and server, so a worker can load the modules once for all its files.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
