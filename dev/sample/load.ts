import postgres, { type Sql } from 'postgres';
import { type Actor, enrol, succeeded } from '../actor';
import { inDays } from '../fields';
import { local } from '../localSupabase';
import logins from '../logins.json';
import { backdateTimes, backdateTrend, type Played } from './backdate';
import { decisionScenes } from './decisions';
import { deliverableId, deliverableScenes, GATE_DAYS, TRAINING } from './deliverables';
import { earlierGateScenes } from './gates';
import { goLiveScenes } from './goLive';
import { LEAD, memberId, programId, ROLES, type Scene, type Script, scriptFor, stableId, type Who } from './script';

const LAST_STEP = 'last step';

const PROGRAM_FIELDS = {
  name: 'Sample Rollout',
  description:
    'Made-up people, dates and ratings. The phases, tasks and go-live criteria are from the GSA M3 playbook (public domain).',
  time_zone: 'UTC',
};

async function enrolAll(): Promise<Record<Who, Actor>> {
  const actors = ROLES.map(async (who) => {
    const login = logins.find(({ email }) => email.startsWith(`${who.toLowerCase().replaceAll(' ', '.')}@`));
    if (!login) throw new Error(`dev/logins.json has no login for ${who}`);
    return [who, await enrol(login.email, who, login.password)];
  });
  return Object.fromEntries(await Promise.all(actors));
}

async function found({ run, actors }: Script): Promise<void> {
  await run(LEAD, { type: 'program.create', fields: PROGRAM_FIELDS }, 'program');
  for (const who of ROLES.slice(1)) {
    await run(
      LEAD,
      { type: 'member.invite', target: programId(), fields: { email: actors[who].email, role: 'stakeholder' } },
      who,
    );
    await run(who, { type: 'member.respond', target: memberId(who), accept: true });
  }
  for (const [sort_order, [phase, days]] of Object.entries(GATE_DAYS).entries()) {
    const fields = { name: phase === 'Migration' ? 'Go-live' : phase, gate_date: inDays(days), sort_order };
    await run(LEAD, { type: 'milestone.create', target: programId(), fields }, phase);
  }
}

const STORY = [
  [-340, found] satisfies Scene,
  ...deliverableScenes,
  ...decisionScenes,
  ...earlierGateScenes,
  ...goLiveScenes,
].sort(([a], [b]) => a - b);

async function tell(sql: Sql): Promise<void> {
  const played: Played[] = [];
  let day = 0;
  const script = scriptFor(await enrolAll(), (id) => played.push({ id, day }));
  for (const [sceneDay, play] of STORY) {
    day = sceneDay;
    await play(script);
    await backdateTrend(sql, programId(), played);
  }
  await backdateTimes(sql, programId(), played);
  for (const { client } of Object.values(script.actors)) {
    succeeded(await client.from('notifications').update({ read_at: new Date().toISOString() }).is('read_at', null));
  }

  // Today's news, by which the rating on training shows as changed since rated.
  const changes = { working_status: 'AtRisk', target_date: inDays(9), result: 'The day shift is trained.' } as const;
  await script.run(
    'HR lead',
    { type: 'deliverable.update', target: deliverableId(TRAINING), version: 2, changes },
    LAST_STEP,
  );
}

/** Builds the sample program in the local Supabase through the real commands, once. */
export async function loadSample(): Promise<void> {
  const sql = postgres(local().databaseUrl, { max: 1 });
  try {
    // Release 0.1.0 gave the program its command's id. Its sample stays as it is, whole or not.
    const loaded = await sql`
      select from command_receipts where id = ${stableId(LAST_STEP)} union all select from programs where id = ${stableId('program')}`;
    if (loaded.length > 0) return;
    console.log('Loading the sample program…');
    await tell(sql);
  } finally {
    await sql.end();
  }
}
