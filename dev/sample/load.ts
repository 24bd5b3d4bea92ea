import { type Actor, enrol, succeeded } from '../actor';
import { inDays } from '../fields';
import { local, localClient } from '../localSupabase';
import logins from '../logins.json';
import { loadDecisions } from './decisions';
import { deliverableId, GATE_DAYS, loadDeliverables, TRAINING } from './deliverables';
import { loadGoLive, passEarlierGates } from './gates';
import { LEAD, memberId, programId, ROLES, scriptFor, stableId, type Who } from './script';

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

/** Builds the sample program in the local Supabase through the real commands, once. */
export async function loadSample(): Promise<void> {
  const receipts = succeeded(
    await localClient(local().secretKey).from('command_receipts').select('id').eq('id', stableId(LAST_STEP)),
  );
  if (receipts.data?.length) return;
  console.log('Loading the sample program…');

  const script = scriptFor(await enrolAll());
  const { run, actors } = script;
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

  await loadDeliverables(script);
  await loadDecisions(script);
  await passEarlierGates(script);
  await loadGoLive(script);
  for (const { client } of Object.values(actors)) {
    succeeded(await client.from('notifications').update({ read_at: new Date().toISOString() }).is('read_at', null));
  }

  // After the ratings, so that the one on training shows as changed since rated.
  const changes = { working_status: 'AtRisk', target_date: inDays(9), result: 'The day shift is trained.' } as const;
  await run('HR lead', { type: 'deliverable.update', target: deliverableId(TRAINING), version: 2, changes }, LAST_STEP);
}
