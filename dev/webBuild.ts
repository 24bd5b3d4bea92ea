import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import sirv from 'sirv';
import type { Settings } from '@/lib/settings';

const SOURCES = `app assets components constants contexts hooks lib public scripts supabase/functions/_shared/domain
  app.json babel.config.js global.css index.ts metro.config.js package.json tailwind.config.ts`.split(/\s+/);

const filesIn = (path: string): string[] =>
  statSync(path).isFile() ? [path] : readdirSync(path).flatMap((name) => filesIn(join(path, name)));

export const environmentWith = ({ url, key, sentryDsn, privacyUrl, webUrl }: Settings): NodeJS.ProcessEnv => ({
  ...process.env,
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SUPABASE_URL: url,
  EXPO_PUBLIC_SUPABASE_ANON_KEY: key,
  EXPO_PUBLIC_SENTRY_DSN: sentryDsn,
  EXPO_PUBLIC_PRIVACY_URL: privacyUrl ?? '',
  EXPO_PUBLIC_WEB_URL: webUrl ?? '',
});

/** Makes the release build. Its progress goes to standard error. */
export function build(folder: string, settings: Settings, ...platforms: string[]): void {
  execFileSync('npx', ['tsx', 'scripts/build.ts', '--out', folder, ...platforms], {
    stdio: ['ignore', 2, 2],
    env: environmentWith(settings),
  });
}

/** Makes the release web build in `.cache/<name>`, unless the one there has the same sources and settings. */
export function buildWeb(name: string, settings: Settings): string {
  const folder = join('.cache', name);
  const stampFile = join(folder, '.stamp');
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of SOURCES.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  const stamp = hash.digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return folder;

  build(folder, settings, 'web');
  for (const file of filesIn(folder))
    if (/\.(js|css|ttf)$/.test(file)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  writeFileSync(stampFile, stamp);
  return folder;
}

/** Serves a build as a web host would: compressed, with every route leading to the app. */
export async function serve(folder: string, port: number): Promise<Server> {
  const files = sirv(folder, {
    single: true,
    gzip: true,
    etag: true,
    setHeaders: (response, path) =>
      response.setHeader(
        'Cache-Control',
        /^\/(_expo|assets)\//.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
  const server = createServer(files).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
