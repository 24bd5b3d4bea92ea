// A person using the local Supabase through the same calls as the app.
import { randomUUID } from 'node:crypto';
import type { Session, SupabaseClient } from '@supabase/supabase-js';
import type { Intent } from '@domain/commands';
import { agreeingTo } from '@domain/consent';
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
  /** Like `run`, by someone who agrees to whatever the command takes away. */
  insist(intent: Intent, reason?: string, id?: string): Promise<Result>;
  read<Name extends ReadName>(name: Name, args?: ReadArgs[Name]): Promise<ReadData[Name]>;
};

export function succeeded<Response extends { error: unknown }>(response: Response): Response {
  if (response.error) throw new Error(JSON.stringify(response.error));
  return response;
}

function resultOf(intent: Intent, reply: Reply): Result {
  if (!reply.ok) throw new Error(`${intent.type} failed: ${JSON.stringify(reply)}`);
  return reply.result;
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
    run: async (intent, id) => resultOf(intent, await attempt(intent, id)),
    async insist(intent, reason = 'Agreed at the review.', id) {
      const reply = await attempt(intent, id);
      const asked = !reply.ok && reply.refusal?.consequences;
      return resultOf(intent, asked ? await attempt({ ...intent, ...agreeingTo(asked, reason) }, id) : reply);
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
