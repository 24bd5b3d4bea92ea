// Type-checks the Edge Functions as Deno sees them, through their own import map.
import { execFileSync } from 'node:child_process';

execFileSync('deno', ['check', '--quiet', 'command/index.ts', 'remind/index.ts'], {
  cwd: 'supabase/functions',
  stdio: 'inherit',
  env: { DENO_TLS_CA_STORE: 'system', DENO_NO_PACKAGE_JSON: '1', DENO_NO_UPDATE_CHECK: '1', ...process.env },
});
