import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { routinesMigration, routinesSql } from '@/dev/routines';
import { sql } from '../support/world';

const PLANNER = ['plan_cache_mode=force_generic_plan', 'enable_seqscan=off', 'enable_bitmapscan=off', 'jit=off'];

test('the last migration is what “npm run sql” makes of supabase/schemas', () => {
  expect(readFileSync(routinesMigration(), 'utf8') === routinesSql()).toBe(true);
});

test('the database has the functions and views of supabase/schemas and no others, with their planner settings', async () => {
  const source = routinesSql();
  const functions = await sql`
    select pronamespace::regnamespace || '.' || proname as name, prosrc, proconfig from pg_proc
    where pronamespace in ('public'::regnamespace, 'private'::regnamespace) and proname ~ '^[a-z]'`;
  const views =
    await sql`select schemaname || '.' || viewname as name from pg_views where schemaname in ('public', 'private')`;
  const declared = [...source.matchAll(/^create (?:function|view) ([\w.]+)/gm)].map(([, name]) => name);

  expect([...functions, ...views].map(({ name }) => name).sort()).toEqual(declared.sort());
  expect(functions.filter(({ prosrc }) => !source.includes(prosrc)).map(({ name }) => name)).toEqual([]);
  for (const { name, proconfig } of functions.filter((one) => one.name.startsWith('public.')))
    expect(proconfig, name).toEqual(expect.arrayContaining(PLANNER));
});
