// Starts the local Supabase and runs the checks and test suites. --quick runs only Vitest, with fewer random cases.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startLocalSupabase } from './localSupabase';

const quick = process.argv.includes('--quick');
if (quick) process.env.QUICK = '1';

// The commands of one stage run side by side.
const STAGES = quick
  ? [['npx vitest run']]
  : [['npx vitest run', 'npm run -s check && npx jest'], ['npx playwright test']];

async function failures(command: string): Promise<string[]> {
  const [status] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit');
  return status === 0 ? [] : [command];
}

void startLocalSupabase().then(async () => {
  const failed: string[] = [];
  for (const stage of STAGES) failed.push(...(await Promise.all(stage.map(failures))).flat());
  if (failed.length > 0) console.error(`Failed: ${failed.join(', ')}`);
  process.exit(failed.length);
});
