import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['test/{rules,api}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    // Each worker holds up to 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    chaiConfig: { truncateThreshold: 300 },
    execArgv: ['--import', './dev/typescript.js'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    reporters: ['default', ['json', { outputFile: '.cache/results/api.json' }]],
  },
});
