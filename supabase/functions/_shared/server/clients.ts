import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { projectKey } from './keys.ts';
import { relayGateway } from './relay.ts';

const clientWith = (key: string): SupabaseClient =>
  createClient(Deno.env.get('SUPABASE_URL') ?? '', key, { auth: { persistSession: false, autoRefreshToken: false } });

export const anonymousClient = clientWith(projectKey('publishable', Deno.env));
export const serviceClient = clientWith(projectKey('secret', Deno.env));
export const push = relayGateway(serviceClient, {
  url: Deno.env.get('PUSH_RELAY_URL'),
  secret: Deno.env.get('PUSH_RELAY_SECRET'),
});
