import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { local, supabase } from './localSupabase';

let logPath: string | undefined;

// The official CLI has a mailbox. Lighter builds of it write mail to the log that `status` names.
async function mailTo(email: string): Promise<string[]> {
  const { mailboxUrl } = local();
  if (mailboxUrl) {
    const response = await fetch(`${mailboxUrl}/api/v1/search?query=${encodeURIComponent(`to:${email}`)}`);
    const found: { messages: { Snippet: string }[] } = await response.json();
    return found.messages.map((message) => message.Snippet).reverse();
  }
  logPath ??= /^Log.*: (.+)$/m.exec(supabase('status'))?.[1] ?? '';
  return (await readFile(logPath, 'utf8')).split(` ${email}`).slice(1);
}

/** Runs `send`, and returns the one-time code that it had mailed to an address. */
export async function mailedCode(email: string, send: () => Promise<unknown>): Promise<string> {
  const earlier = (await mailTo(email)).length;
  await send();
  for (let tries = 0; tries < 100; tries++) {
    const code = /code\D{0,40}(\d{6,10})\b/i.exec((await mailTo(email))[earlier] ?? '')?.[1];
    if (code) return code;
    await sleep(100);
  }
  throw new Error(`No code was mailed to ${email}`);
}
