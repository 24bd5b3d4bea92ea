// The server stamps each command with the real time. This moves those stamps to the days on which the story has them.
import type { Sql } from 'postgres';
import { addDays } from '@domain/days';
import type { Id } from '@domain/model';

/** A command or a comment, and its day in the story, counted from the day of loading. */
export type Played = { id: Id; day: number };

const MINUTES_APART = 11;

/** When each step really happened. Receipts are never moved, so a load that is resumed finds the same times. */
const realTimes = (sql: Sql, program: Id): Promise<{ id: Id; at: string }[]> => sql<{ id: Id; at: string }[]>`
  select id, to_json(at) as at from (
    select id, at from command_receipts where program_id = ${program}
    union all select id, created_at from comments where program_id = ${program}) steps
  order by steps.at`;

const firstDay = (times: { at: string }[]): string => new Date(times[0]?.at ?? '').toISOString().slice(0, 10);

async function isBackdated(sql: Sql, program: Id): Promise<boolean> {
  const found = await sql`
    select from programs p
    where id = ${program} and created_at < (select min(at) - interval '1 day' from command_receipts where program_id = p.id)`;
  return found.length > 0;
}

/** Moves the trend points that the last step has made. A step that is only replayed has made none. */
export async function backdateTrend(sql: Sql, program: Id, played: Played[]): Promise<void> {
  const times = await realTimes(sql, program);
  const last = played.at(-1);
  if (!last || last.id !== times.at(-1)?.id || (await isBackdated(sql, program))) return;
  await sql`
    with made as (delete from trend_points where program_id = ${program} and day >= ${firstDay(times)} returning *)
    insert into trend_points
    select distinct on (milestone_id) program_id, milestone_id, ${addDays(firstDay(times), last.day)}::date, readiness_pct
    from made order by milestone_id, made.day desc
    on conflict (milestone_id, day) do update set readiness_pct = excluded.readiness_pct`;
}

/** Moves every time in a program, also those inside its records, in one transaction. */
export async function backdateTimes(sql: Sql, program: Id, played: Played[]): Promise<void> {
  if (await isBackdated(sql, program)) return;
  const times = await realTimes(sql, program);
  const moves = played.map(({ id, day }, index) => {
    const minutes = MINUTES_APART * (index - played.findIndex((step) => step.day === day));
    const told = new Date(Date.parse(`${addDays(firstDay(times), day)}T09:12Z`) + minutes * 60_000);
    return { actual: times.find((time) => time.id === id)?.at, told: told.toISOString() };
  });

  await sql.begin(async (tx) => {
    await tx`create temporary table moves (actual timestamptz primary key, told timestamptz) on commit drop`;
    await tx`insert into moves select * from jsonb_populate_recordset(null::moves, ${tx.json(moves)})`;
    // A command's stamps are no later than its receipt's, once a record has the time of its entry in the log.
    await tx`
      update gate_records r set at = l.at from change_logs l
      where r.program_id = ${program} and l.milestone_id = r.milestone_id and l.detail ->> 'record_id' = r.id::text`;
    await tx`
      create function pg_temp.moved(stamp timestamptz) returns timestamptz language sql as $$
        select coalesce((select told from moves where actual >= stamp and isfinite(stamp) order by actual limit 1), stamp) $$`;
    await tx`
      create function pg_temp.moved(value jsonb) returns jsonb language plpgsql as $$
      declare
        stamp text;
      begin
        for stamp in select distinct (regexp_matches(value::text, '[0-9-]{10}T[0-9:.+Z-]+', 'g'))[1] loop
          value := replace(value::text, to_jsonb(stamp)::text, to_jsonb(pg_temp.moved(stamp::timestamptz))::text);
        end loop;
        return value;
      end $$`;

    const columns = await tx<{ table_name: string; column_name: string }[]>`
      select c.table_name, c.column_name
      from information_schema.columns c join information_schema.columns owner using (table_schema, table_name)
      where table_schema = 'public' and owner.column_name = 'program_id' and c.table_name <> 'command_receipts'
        and c.udt_name in ('timestamptz', 'jsonb')`;
    for (const { table_name, column_name } of columns)
      await tx`update ${tx(table_name)} set ${tx(column_name)} = pg_temp.moved(${tx(column_name)}) where program_id = ${program}`;
    await tx`update programs set created_at = pg_temp.moved(created_at) where id = ${program}`;
    await tx`
      update gate_records r set details = jsonb_set(details, '{trend}', (
        select jsonb_agg(jsonb_build_object('day', day, 'readiness_pct', readiness_pct) order by day)
        from trend_points where milestone_id = r.milestone_id and day <= (r.at at time zone 'UTC')::date))
      where program_id = ${program}`;
  });
}
