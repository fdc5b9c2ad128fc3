import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{core,client,server}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file opens its own pools, and a stock PostgreSQL allows 100 connections.
    maxWorkers: 3,
  },
});
