// Serves the release web build, or with --live runs Expo's development server.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readSettings, type Settings } from '@/lib/settings';
import { hasSupabaseCommand, startLocalSupabase } from './localSupabase';
import logins from './logins.json';
import { loadSample } from './sample/load';
import { buildWeb, environmentWith, serve } from './webBuild';

const PORT = 8081;

const NO_BACKEND = `Readymile needs a Supabase to talk to. Either:
- install the Supabase CLI (https://supabase.com/docs/guides/local-development) and run this again, or
- copy .env.example to .env and fill in your own project's URL and key (docs/deployment.md).`;

async function localSettings(given: Settings): Promise<Settings> {
  if (!hasSupabaseCommand()) throw new Error(NO_BACKEND);
  console.log('Starting the local Supabase…');
  const { url, key } = await startLocalSupabase();
  await loadSample();
  return { ...given, url, key };
}

async function start(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const given = readSettings();
  const settings = given.url || given.key ? given : await localSettings(given);
  const live = process.argv.includes('--live');
  if (!live) await serve(buildWeb('start', settings), PORT);

  if (settings !== given) {
    console.log('\nTest logins for the made-up sample program:');
    console.table(logins);
  }
  console.log(`Readymile is at http://localhost:${PORT}`);
  if (live)
    spawnSync('npx', ['expo', 'start', '--port', String(PORT)], { stdio: 'inherit', env: environmentWith(settings) });
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
