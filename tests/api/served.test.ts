// The remind function as it is served, with its secrets, on a Supabase of its own.
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { localClient, startLocalSupabase, talkTo } from '@/dev/localSupabase';
import { sparePort, startSecondSupabase } from '@/dev/secondSupabase';
import { listen } from '../support/listener';
import { inDays, newProgram } from '../support/world';

test('remind answers while its relay hangs, and tells what it stored from what it sent', async () => {
  const relay = await listen(({ body }) => (body.includes('hanging') ? 'never' : 200));
  onTestFinished(relay.close);
  const secret = randomUUID();
  const { cli } = startSecondSupabase('served', sparePort(2), (folder) =>
    writeFileSync(`${folder}/functions/.env`, `REMINDER_SECRET=${secret}\nPUSH_RELAY_URL=${relay.url}\n`),
  );
  onTestFinished(() => void cli('stop'));
  talkTo(cli);
  await startLocalSupabase(cli);

  const program = await newProgram();
  for (const token of ['answering', 'hanging', null]) {
    const { client, seat } = await program.join();
    await program.deliverable({ owner_id: seat, target_date: inDays(2) });
    if (token) await client.rpc('register_device', { token, platform: 'android', secret: randomUUID() });
  }

  const remind = (given) => localClient().functions.invoke('remind', { headers: { 'X-Reminder-Secret': given } });
  expect((await remind('a guess')).response.status).toBe(401);
  expect((await remind(secret)).data).toEqual({ reminded: 3, sent: 1 });
  expect(relay.requests.map(({ isOpen }) => isOpen()).sort()).toEqual([false, true]);
  expect((await remind(secret)).data).toEqual({ reminded: 0, sent: 0 });
});
