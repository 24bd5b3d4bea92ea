import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** CHROMIUM, or the one on PATH. With neither, Playwright uses its own. */
export const chromiumPath: string | undefined =
  process.env.CHROMIUM ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, 'chromium'))
    .find((path) => existsSync(path));
