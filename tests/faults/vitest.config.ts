import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    env: { ORDERS: mode === 'short' ? '200' : '5000' },
    slowTestThreshold: 10_000,
    testTimeout: 90_000,
    hookTimeout: 1_200_000,
    expect: { poll: { timeout: 30_000 } },
  },
}));
