import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { relayGateway } from './relay.ts';

function setting(name: string): string {
  const value = Deno.env.get(name);
  if (!value) throw new Error(`${name} is not set`);
  return value;
}

const clientWith = (key: string): SupabaseClient =>
  createClient(setting('SUPABASE_URL'), setting(key), { auth: { persistSession: false, autoRefreshToken: false } });

export const anonymousClient = clientWith('SUPABASE_ANON_KEY');
export const serviceClient = clientWith('SUPABASE_SERVICE_ROLE_KEY');
export const push = relayGateway(serviceClient, {
  url: Deno.env.get('PUSH_RELAY_URL'),
  secret: Deno.env.get('PUSH_RELAY_SECRET'),
});
