import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, rmSync } from 'node:fs';
import postgres from 'postgres';
import { actorOf, succeeded } from '@/dev/actor';
import { localClient, startLocalSupabase, statusOf } from '@/dev/localSupabase';
import { sparePort, startSecondSupabase } from '@/dev/secondSupabase';
import { strict } from '../support/world';
import { MIGRATIONS, TABLES } from './release';

/** Puts the rows back as a backup's restore does: no trigger runs, and each sequence goes on from where it stood. */
async function restore(sql, password) {
  await sql`set local session_replication_role = replica`;
  for (const [table, rows] of Object.entries(TABLES)) {
    const columns = await sql`
      select attname as name, pg_get_serial_sequence(${table}, attname) as sequence from pg_attribute
      where attrelid = ${table}::regclass and attname in ${sql(Object.keys(rows[0]))} and attgenerated = ''`;
    const names = columns.map(({ name }) => `"${name}"`).join();
    await sql.unsafe(
      `insert into ${table} (${names}) overriding system value
       select ${names} from json_populate_recordset(null::${table}, $1)`,
      [rows],
    );
    for (const { name, sequence } of columns)
      if (sequence) await sql`select setval(${sequence}, max(${sql(name)})) from ${sql(table)}`;
  }
  await sql`select setval('private.save_numbers', max(save_no)) from change_logs`;
  // What Auth needs of an account before it signs it in.
  await sql`
    update auth.users set encrypted_password = extensions.crypt(${password}, extensions.gen_salt('bf')),
      instance_id = '00000000-0000-0000-0000-000000000000', aud = 'authenticated', role = 'authenticated',
      confirmation_token = '', recovery_token = '', email_change = '', email_change_token_new = ''`;
}

/** A Supabase of its own that held 0.1.0's tables and rows, and then took every later migration. */
export async function startUpgraded() {
  const { cli, folder } = startSecondSupabase('upgrade', sparePort(1), (copy) => {
    for (const name of readdirSync(`${copy}/migrations`)) if (!MIGRATIONS[name]) rmSync(`${copy}/migrations/${name}`);
  });
  const { url, key, databaseUrl } = statusOf(cli);
  const sql = postgres(databaseUrl, { max: 1, onnotice() {} });
  const password = randomUUID();

  async function signIn(name) {
    const client = localClient(key, url);
    const { data } = succeeded(await client.auth.signInWithPassword({ email: `${name}@upgrade.example`, password }));
    return strict(actorOf(client, data.session, name));
  }

  async function stop() {
    await sql.end();
    cli('stop');
  }

  try {
    await sql.begin((transaction) => restore(transaction, password));
    cpSync('supabase/migrations', `${folder}/migrations`, { recursive: true });
    await startLocalSupabase(cli);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, sql, signIn, stop };
}
