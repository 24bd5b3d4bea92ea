import type { SupabaseClient } from '@supabase/supabase-js';
import { z } from 'zod/v3';
import { deliver, type Push, type PushSender } from './deliver.ts';
import { dataOf } from './store.ts';

// After this it answers, and the remaining pushes go on in the background.
const RELAY_WAIT_MS = 2_000;

// Digests are compared, so that the time taken says nothing about the secret.
const digest = async (text: string): Promise<string> =>
  new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))).join();

export const remindHandler =
  (service: SupabaseClient, sender: PushSender, secret: string | undefined) =>
  async (request: Request): Promise<Response> => {
    const given = request.headers.get('X-Reminder-Secret');
    if (!secret || !given || (await digest(given)) !== (await digest(secret))) {
      return Response.json({ message: 'This needs the reminder secret.' }, { status: 401 });
    }
    // A trial run names one program, and leaves the others alone.
    const scope = z
      .object({ program_id: z.string().uuid().optional() })
      .safeParse(await request.json().catch(() => ({})));
    if (!scope.success) return Response.json({ message: 'program_id must be a program’s id.' }, { status: 422 });
    const { pushes } = dataOf<{ pushes: Push[] }>(
      await service.rpc('store_reminders', { only_program: scope.data.program_id }),
    );
    const delivery = deliver(sender, pushes);
    await Promise.race([delivery.finished, new Promise((resolve) => setTimeout(resolve, RELAY_WAIT_MS))]);
    return Response.json({ reminded: pushes.length, sent: delivery.sent() });
  };
