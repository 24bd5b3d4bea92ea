// The views, functions, policies and triggers in supabase/schemas, as the one migration that installs them.
import { readdirSync, readFileSync } from 'node:fs';

// Each may use what those before it define.
const FOLDERS = ['parts', 'reads', 'jobs', 'access', 'catch_up'].map((name) => `supabase/schemas/${name}`);

const filesIn = (folder: string): string[] =>
  readdirSync(folder)
    .sort()
    .map((name) => `${folder}/${name}`);

/** It must be the last, because it describes the tables as all the others leave them. */
export function routinesMigration(): string {
  const last = filesIn('supabase/migrations').at(-1);
  if (!last?.endsWith('_routines.sql')) throw new Error('Run “supabase migration new routines” first.');
  return last;
}

export function routinesSql(): string {
  const body = FOLDERS.flatMap(filesIn)
    .map((file) => `-- ${file}\n\n${readFileSync(file, 'utf8')}`)
    .join('\n');
  const exposed = [...body.matchAll(/^create function public\.(\w+)/gm)].map(([, name]) => name);
  return `-- Made from supabase/schemas by "npm run sql". Edit the files there, not this one.

-- The earlier set goes first, and takes its policies and triggers along.
do $$
declare
  statement text;
begin
  foreach statement in array array(
    select format('drop function if exists %s cascade', oid::regprocedure) from pg_proc
    where pronamespace = 'private'::regnamespace
      or (pronamespace = 'public'::regnamespace and proname = any ('{${exposed.join(', ')}}'))
    union all
    select format('drop %s if exists %s cascade', case relkind when 'v' then 'view' else 'type' end, oid::regclass) from pg_class
    where relnamespace = 'private'::regnamespace and relkind in ('v', 'c'))
  loop
    execute statement;
  end loop;
end $$;

${body}`;
}
