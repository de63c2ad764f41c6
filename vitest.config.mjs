import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    exclude: [...defaultExclude, 'tests/{release,faults,journeys}/**'],
    // Importing the server costs more than most files' tests, so a worker does it only once.
    isolate: false,
    // Tests mostly wait for the database, and each worker holds a pool of its connections.
    maxWorkers: 2,
    slowTestThreshold: 10_000,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
  },
});
