import { sql } from './world';

/** Adds top-level assertions to a gate, with a seat on each for every member given, and gives their ids in order. */
export async function addChecks({ id, lead }, gate, count, members, guidance = '') {
  const rows = await sql`
    insert into assertions (id, program_id, milestone_id, statement, guidance)
    select gen_random_uuid(), ${id}, ${gate}, 'Check ' || n, ${guidance} from generate_series(1, ${count}::integer) n returning id`;
  const ids = rows.map((row) => row.id);
  await sql`
    insert into assessments (program_id, milestone_id, assertion_id, membership_id)
    select ${id}, ${gate}, a, m from unnest(${ids}::uuid[]) a, unnest(${members}::uuid[]) m`;
  await sql`update milestones set seats_revision = seats_revision + 1 where id = ${gate}`;
  await lead.run({ type: 'milestone.rescore', target: gate });
  return ids;
}
