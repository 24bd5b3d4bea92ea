// A person using the local Supabase through the same calls as the app.
import { randomUUID } from 'node:crypto';
import type { Session, SupabaseClient } from '@supabase/supabase-js';
import type { Intent } from '@domain/commands';
import type { Reply, Result } from '@domain/refusal';
import type { ReadArgs, ReadData, ReadName } from '@/lib/reads/catalog';
import { localClient } from './localSupabase';
import { mailedCode } from './mailbox';

export type Actor = {
  name: string;
  email: string;
  session: Session;
  client: SupabaseClient;
  /** The reply, whether or not it is a refusal. */
  attempt(intent: Intent, id?: string): Promise<Reply & { status: number }>;
  /** Throws on a refusal. */
  run(intent: Intent, id?: string): Promise<Result>;
  read<Name extends ReadName>(name: Name, args?: ReadArgs[Name]): Promise<ReadData[Name]>;
};

export function succeeded<Answer extends { error: unknown }>(answer: Answer): Answer {
  if (answer.error) throw new Error(JSON.stringify(answer.error));
  return answer;
}

export function actorOf(client: SupabaseClient, session: Session, name: string): Actor {
  async function attempt(intent: Intent, id: string = randomUUID()): Promise<Reply & { status: number }> {
    const { data, error, response } = await client.functions.invoke('command', { body: { id, ...intent } });
    if (!response) throw error;
    return { ...(data ?? (await response.json())), status: response.status };
  }
  return {
    name,
    email: session.user.email ?? '',
    session,
    client,
    attempt,
    async run(intent, id) {
      const reply = await attempt(intent, id);
      if (!reply.ok) throw new Error(`${intent.type} failed: ${JSON.stringify(reply)}`);
      return reply.result;
    },
    read: async (read, args) => succeeded(await client.rpc(`read_${read}`, args)).data.data,
  };
}

/** Signs in with a mailed code, which makes the account where it is new. */
export async function enrol(email: string, name: string, password?: string): Promise<Actor> {
  const client = localClient();
  const token = await mailedCode(email, async () => succeeded(await client.auth.signInWithOtp({ email })));
  const { session } = succeeded(await client.auth.verifyOtp({ email, token, type: 'email' })).data;
  if (!session) throw new Error(`${email} got no session`);
  if (succeeded(await client.from('profiles').select('id')).data?.length === 0) {
    if (password) succeeded(await client.auth.updateUser({ password }));
    succeeded(await client.from('profiles').insert({ display_name: name }));
  }
  return actorOf(client, session, name);
}
