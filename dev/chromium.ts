import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions } from '@playwright/test';
import type { Actor } from './actor';

/** CHROMIUM, or the one on PATH. With neither, Playwright uses its own. */
export const chromiumPath: string | undefined =
  process.env.CHROMIUM ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, 'chromium'))
    .find((path) => existsSync(path));

/** The storage of a browser in which someone has signed in. */
export function signedInState(origin: string, { session }: Actor): BrowserContextOptions['storageState'] {
  const localStorage = [
    { name: 'readymile:session', value: JSON.stringify(session) },
    { name: 'readymile:user', value: session.user.id },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
