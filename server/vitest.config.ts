import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Inherited by the server and worker processes that the tests start from TypeScript source.
    env: { NODE_OPTIONS: '--import tsx' },
    maxWorkers: 2,
    // Some tests start two servers, each of which loads the models.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    restoreMocks: true,
  },
});
