import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts', 'test/*.test.ts'],
    setupFiles: ['test/support/seeded.ts', 'test/support/refusals.ts'],
    testTimeout: 120_000,
  },
});
