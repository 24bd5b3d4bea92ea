// Usage: build.ts [--out FOLDER] [PLATFORM...]
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { generateSW } from 'workbox-build';
import { readSettings, settingsProblem } from '@/lib/settings';
import { addHeadStart } from './headStart';

const { values, positionals } = parseArgs({
  options: { out: { type: 'string', default: 'dist' } },
  allowPositionals: true,
});
const platforms = positionals.length > 0 ? positionals : ['web', 'ios', 'android'];

if (!process.env.EXPO_NO_DOTENV && existsSync('.env')) process.loadEnvFile();
const settings = readSettings();
// Checked here too, because a secret key must never get as far as a bundle.
const problem = settingsProblem(settings, false);
if (problem) {
  console.error(`${problem}\nSettings come from the environment or from .env (see .env.example).`);
  process.exit(1);
}

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    'external',
    '--output-dir',
    values.out,
    ...bytecode,
    ...platforms.flatMap((platform) => ['--platform', platform]),
  ],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, NODE_ENV: 'production' },
  },
);

// With source maps, Hermes leaves its debug tables out of the bytecode. The maps are for Sentry, not for the web host.
const maps = `${resolve(values.out)}-maps`;
rmSync(maps, { recursive: true, force: true });
mkdirSync(maps);
for (const file of readdirSync(values.out, { recursive: true, encoding: 'utf8' }))
  if (file.endsWith('.map')) renameSync(join(values.out, file), join(maps, basename(file)));

if (platforms.includes('web')) {
  addHeadStart(values.out, settings.url);
  // Lets the web app itself load without a connection. Its data is in the app's own cache.
  void generateSW({
    globDirectory: values.out,
    globPatterns: ['index.html', '_expo/static/{css,js/web}/*', 'assets/**/*.{ttf,png}'],
    // A crash report needs a connection anyway.
    globIgnores: ['**/sentry-*.js'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 5_000_000,
    navigateFallback: '/index.html',
    swDest: join(values.out, 'sw.js'),
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    // So that on a first visit, too, the parts that load on demand open offline.
    clientsClaim: true,
    sourcemap: false,
    mode: 'production',
  });
}
