import { execFileSync, spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { createClient, type SupabaseClient, type WebSocketLikeConstructor } from '@supabase/supabase-js';
import WebSocket from 'ws';
import { isLoopback } from '@domain/address';

export type LocalSupabase = { url: string; key: string; secretKey: string; databaseUrl: string; mailboxUrl?: string };

const START_TRIES = 120;

export const hasSupabaseCommand = (): boolean => spawnSync('supabase', ['--help']).error === undefined;

/** Empty for the project's own Supabase. The benchmark names another. */
export const supabaseFlags: string[] = [];

export const supabase = (...args: string[]): string =>
  execFileSync('supabase', [...args, ...supabaseFlags], { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

let known: LocalSupabase | undefined;

/** The running local Supabase. Sample data and test accounts get their address from here and nowhere else. */
export function local(): LocalSupabase {
  if (known) return known;
  const status: Partial<Record<string, string>> = JSON.parse(supabase('status', '-o', 'json'));
  const { API_URL: url = '', ANON_KEY: key = '', SERVICE_ROLE_KEY: secretKey = '', DB_URL: databaseUrl = '' } = status;
  if (!isLoopback(url)) throw new Error(`“supabase status” names ${url}, which is not on this machine.`);
  known = { url, key, secretKey, databaseUrl, mailboxUrl: status.MAILPIT_URL ?? status.INBUCKET_URL };
  return known;
}

export const localClient = (key = local().key): SupabaseClient =>
  createClient(local().url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    // Never opened, but on Node 20 the client cannot be made without one.
    realtime: { transport: WebSocket as unknown as WebSocketLikeConstructor },
  });

/** Starts Supabase and applies new migrations. It never wipes data. */
export async function startLocalSupabase(): Promise<LocalSupabase> {
  if (!hasSupabaseCommand())
    throw new Error('This needs the Supabase CLI on PATH: https://supabase.com/docs/guides/local-development');
  supabase('start');
  supabase('migration', 'up');
  // The first requests after a start can fail. Our function answers a caller without a session with 401.
  for (let tries = 0; tries < START_TRIES; tries++) {
    const { error } = await localClient(local().secretKey).from('programs').select('id').limit(1);
    const { response } = await localClient().functions.invoke('command', { body: {} });
    if (!error && response?.status === 401) return local();
    await sleep(1_000);
  }
  throw new Error('The local Supabase started, but its API or its command function does not answer.');
}
