import { defineConfig } from 'vitest/config';

export default defineConfig({
  // With nothing cached, exporting both bundles takes minutes.
  test: { testTimeout: 120_000, hookTimeout: 900_000 },
});
