import { createClient, type PostgrestSingleResponse, type SupabaseClient } from '@supabase/supabase-js';
import type { Command } from '@domain/commands';
import type { Id } from '@domain/model';
import { GONE, type Refusal, type Reply, type Result, VOIDED } from '@domain/refusal';
import { auth, liveToken } from './auth/session';
import { markOffline, TIMEOUT_MS, whileOnline } from './connection';
import { reportFailedCall } from './crash/reports';
import { Failure } from './failure';
import type { NewComment } from './outbox/entry';
import type { Ports } from './ports';
import { settings } from './settings';

const UNREACHABLE = [0, 502, 503, 504];
const DUPLICATE = '23505';

const COMMENT_REFUSALS: Partial<Record<string, Refusal>> = {
  '23503': { kind: 'gone', message: GONE },
  '23514': { kind: 'invalid', message: 'A comment needs 1 to 2,000 characters.' },
  RM002: VOIDED,
  '42501': { kind: 'forbidden', message: 'This program is archived, or you are no longer a member of it.' },
};

/** One account's calls to the server. Each throws a Failure when it gets no reply. */
export interface Api {
  query<Data>(
    label: string,
    build: (client: SupabaseClient) => PromiseLike<PostgrestSingleResponse<Data>>,
  ): Promise<Data>;
  send: Ports['send'];
  settle: Ports['settle'];
}

async function fail(label: string, status: number, unreachable: boolean): Promise<never> {
  if (unreachable) {
    markOffline();
    throw new Failure('offline');
  }
  if (status === 401) {
    await whileOnline(() => auth().refreshSession());
    throw new Failure('signed-out');
  }
  reportFailedCall(label, status);
  throw new Failure('server');
}

export function createApi(userId: Id): Api {
  let token = '';
  const client = createClient(settings.url, settings.key, {
    accessToken: async () => token,
    db: { retry: false, timeout: TIMEOUT_MS },
  });

  async function call<Response>(request: () => PromiseLike<Response>): Promise<Response> {
    token = await liveToken(userId);
    return whileOnline(async () => request());
  }

  async function addComment({ id, target, parent_type, program_id, membership_id, body }: NewComment): Promise<Reply> {
    const row = { id, program_id, membership_id, body, [`${parent_type}_id`]: target };
    const { error, status } = await call(() => client.from('comments').insert(row));
    if (!error || error.code === DUPLICATE) return { ok: true, result: { id, version: 1 } };
    const refusal = status !== 401 && COMMENT_REFUSALS[error.code];
    return refusal ? { ok: false, refusal } : fail('comment.add', status, status === 0);
  }

  async function command(body: Command): Promise<Reply> {
    const { data, response } = await call(() =>
      client.functions.invoke<Reply>('command', { body, timeout: TIMEOUT_MS }),
    );
    const reply: Reply | undefined = data ?? (await response?.json().catch(() => undefined));
    return reply?.ok || reply?.refusal ? reply : fail(body.type, response?.status ?? 0, !response);
  }

  const query: Api['query'] = async (label, build) => {
    const { data, error, status } = await call(() => build(client));
    return error ? fail(label, status, UNREACHABLE.includes(status)) : data;
  };

  return {
    query,
    send: (work) => (work.type === 'comment.add' ? addComment(work) : command(work)),
    settle: async (id) =>
      (await query<{ result: Result | null }>('settle_command', (db) => db.rpc('settle_command', { command: id })))
        .result,
  };
}
