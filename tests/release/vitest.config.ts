import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Two Expo processes in one checkout overwrite each other's generated files.
    fileParallelism: false,
    testTimeout: 120_000,
    // With nothing cached, exporting both bundles takes minutes.
    hookTimeout: 1_800_000,
  },
});
