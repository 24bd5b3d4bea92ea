import { execFileSync, spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { createClient, type SupabaseClient, type WebSocketLikeConstructor } from '@supabase/supabase-js';
import WebSocket from 'ws';
import { isLoopback } from '@domain/address';

export type LocalSupabase = { url: string; key: string; secretKey: string; databaseUrl: string; mailboxUrl?: string };

const START_TRIES = 120;

export const hasSupabaseCommand = (): boolean => spawnSync('supabase', ['--help']).error === undefined;

/** Runs the CLI on one local Supabase, and returns what it prints. */
export type Cli = (...args: string[]) => string;

export const cliWith =
  (flags: string[]): Cli =>
  (...args) =>
    execFileSync('supabase', [...args, ...flags], { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

export function statusOf(cli: Cli): LocalSupabase {
  const status: Partial<Record<string, string>> = JSON.parse(cli('status', '-o', 'json'));
  const { API_URL: url = '', ANON_KEY: key = '', SERVICE_ROLE_KEY: secretKey = '', DB_URL: databaseUrl = '' } = status;
  if (!isLoopback(url)) throw new Error(`“supabase status” names ${url}, which is not on this machine.`);
  return { url, key, secretKey, databaseUrl, mailboxUrl: status.MAILPIT_URL ?? status.INBUCKET_URL };
}

let current: { cli: Cli; status?: LocalSupabase } = { cli: cliWith([]) };

/** Turns every helper in dev/ from the project's own Supabase to another. */
export function talkTo(cli: Cli): void {
  current = { cli };
}

export const supabase: Cli = (...args) => current.cli(...args);

/** The running local Supabase. Sample data and test accounts get their address from here and nowhere else. */
export const local = (): LocalSupabase => (current.status ??= statusOf(supabase));

export const localClient = (key = local().key, url = local().url): SupabaseClient =>
  createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    // Never opened, but on Node 20 the client cannot be made without one.
    realtime: { transport: WebSocket as unknown as WebSocketLikeConstructor },
  });

/** Starts Supabase and applies new migrations. It never wipes data. */
export async function startLocalSupabase(cli = supabase): Promise<LocalSupabase> {
  if (!hasSupabaseCommand())
    throw new Error('This needs the Supabase CLI on PATH: https://supabase.com/docs/guides/local-development');
  cli('start');
  cli('migration', 'up');
  const started = statusOf(cli);
  const { url, key, secretKey } = started;
  // The first requests after a start can fail. Our function answers a caller without a session with 401.
  for (let tries = 0; tries < START_TRIES; tries++) {
    const { error } = await localClient(secretKey, url).from('programs').select('id').limit(1);
    const { response } = await localClient(key, url).functions.invoke('command', { body: {} });
    if (!error && response?.status === 401) return started;
    await sleep(1_000);
  }
  throw new Error('The local Supabase started, but its API or its command function does not answer.');
}
