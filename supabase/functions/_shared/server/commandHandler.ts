import { corsHeaders } from '@supabase/supabase-js/cors';
import { parseCommand } from '../domain/commands.ts';
import { MAX_REQUEST_BYTES } from '../domain/limits.ts';
import type { Refusal } from '../domain/refusal.ts';
import { runCommand, type Services } from './runCommand.ts';

const STATUS: Record<Refusal['kind'], number> = { invalid: 422, forbidden: 403, gone: 410, frozen: 423, conflict: 409 };

const respond = (status: number, body: object): Response => Response.json(body, { status, headers: corsHeaders });
const refusing = (refusal: Refusal, status = STATUS[refusal.kind]): Response => respond(status, { ok: false, refusal });
/** Unlike a refusal, a failure is worth sending again. */
const failing = (status: number, message: string): Response => respond(status, { ok: false, message });

/** Null past the limit. The excess is read and dropped, so that the caller gets the refusal and not a reset. */
async function readBody(request: Request): Promise<string | null> {
  const chunks: BlobPart[] = [];
  let size = 0;
  await request.body?.pipeTo(
    new WritableStream({
      write(chunk): void {
        size += chunk.byteLength;
        if (size <= MAX_REQUEST_BYTES) chunks.push(chunk);
      },
    }),
  );
  return size > MAX_REQUEST_BYTES ? null : new Blob(chunks).text();
}

function readCommand(body: string): ReturnType<typeof parseCommand> {
  try {
    return parseCommand(JSON.parse(body));
  } catch {
    return { refusal: { kind: 'invalid', message: 'The request is not valid JSON.' } };
  }
}

async function handle(services: Services, request: Request): Promise<Response> {
  if (request.method === 'OPTIONS') {
    return new Response(null, { status: 204, headers: { ...corsHeaders, 'Access-Control-Max-Age': '7200' } });
  }
  if (request.method !== 'POST') return refusing({ kind: 'invalid', message: 'Send commands with POST.' }, 405);

  const body = await readBody(request);
  const token = /^Bearer ([\w-]+\.[\w-]+\.[\w-]+)$/i.exec(request.headers.get('Authorization') ?? '')?.[1];
  if (!token) return failing(401, 'Sign in first.');
  if (body === null) return refusing({ kind: 'invalid', message: 'The request is larger than 5 MB.' }, 413);

  const parsed = readCommand(body);
  if ('refusal' in parsed) return refusing(parsed.refusal);

  const reply = await runCommand(services, token, parsed.command);
  if (reply === 'signed-out') return failing(401, 'Sign in first.');
  if (reply === 'busy') return failing(503, 'Many people are changing this at once. Try again.');
  return reply.ok ? respond(200, reply) : refusing(reply.refusal);
}

export const commandHandler =
  (services: Services) =>
  (request: Request): Promise<Response> =>
    handle(services, request).catch((error: unknown) => {
      console.error(error);
      return failing(500, 'The server could not finish this. Try again.');
    });
