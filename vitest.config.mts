import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

const CORE_OF_THE_API = '{approvals,gate,readiness,record,requests,routines}';

export default defineConfig({
  resolve: { alias: { '@domain': resolve('supabase/functions/_shared/domain'), '@': resolve('.') } },
  test: {
    include: ['tests/{domain,lib}/*.test.ts', `tests/api/${process.env.QUICK ? CORE_OF_THE_API : '*'}.test.ts`],
    setupFiles: ['tests/support/seed.ts'],
    silent: 'passed-only',
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
