import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@domain': resolve('supabase/functions/_shared/domain'), '@': resolve('.') } },
  test: {
    include: ['tests/{domain,lib,api}/*.test.ts'],
    // These start a Supabase of their own.
    exclude: process.env.QUICK ? ['tests/api/{served,upgrade}.test.ts'] : [],
    setupFiles: ['tests/support/seed.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
