import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { type Cli, cliWith, local, supabase } from './localSupabase';

const CONFIGURED_API_PORT = 54321;

/** A port of its own for each `slot`. It lies below those that the system lends to outgoing connections. */
export const sparePort = (slot: number): number => 20_000 + 1_000 * slot + (Number(new URL(local().url).port) % 1_000);

/**
 * Starts an empty Supabase beside the developer's, with its API on `port`. It runs from a copy of supabase/ in
 * `.cache/<name>`, which `adapt` changes first.
 */
export function startSecondSupabase(
  name: string,
  port: number,
  adapt: (folder: string) => void,
): { cli: Cli; folder: string } {
  const workdir = `.cache/${name}`;
  const folder = `${workdir}/supabase`;
  rmSync(workdir, { recursive: true, force: true });
  cpSync('supabase', folder, { recursive: true });
  const config = readFileSync('supabase/config.toml', 'utf8')
    .replace('"readymile"', `"readymile-${name}"`)
    .replace(/(?<=^port = )\d+/gm, (configured) => String(Number(configured) + port - CONFIGURED_API_PORT));
  writeFileSync(`${folder}/config.toml`, config);
  adapt(folder);

  // Lighter builds of the CLI take the port as a flag and not from config.toml.
  const cli = cliWith(['--workdir', workdir, ...(supabase('--help').includes('--port') ? ['--port', `${port}`] : [])]);
  try {
    cli('start');
  } catch {
    // What another branch left in this database may not take these migrations. The reset tells if it was worse.
  }
  cli('db', 'reset');
  return { cli, folder };
}
