// Starts the local Supabase and runs the three test suites against it. --quick runs the first, with fewer random cases.
import { spawnSync } from 'node:child_process';
import { startLocalSupabase } from './localSupabase';

const quick = process.argv.includes('--quick');
if (quick) process.env.QUICK = '1';

const SUITES = [['vitest', 'run'], ...(quick ? [] : [['jest'], ['playwright', 'test']])];

void startLocalSupabase().then(() => {
  const failed = SUITES.filter((suite) => spawnSync('npx', suite, { stdio: 'inherit' }).status !== 0);
  if (failed.length > 0) console.error(`Failed: ${failed.map(([runner]) => runner).join(', ')}`);
  process.exit(failed.length);
});
