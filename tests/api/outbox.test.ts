// The schedules of a phone and of a team again, through the app's own API client to the real function and database.
import { expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { local } from '@/dev/localSupabase';
import { createApi } from '@/lib/api';
import { settings } from '@/lib/settings';
import { runSchedule } from '../support/faultSchedule';
import { NAMES, newItems } from '../support/team/cast';
import { HAZARDS, runTeamSchedule } from '../support/team/schedule';
import { edit, newProgram, rounds, sql } from '../support/world';

const tokens = vi.hoisted(() => new Map());
vi.mock('@/lib/auth/session', () => ({ liveToken: async (userId) => tokens.get(userId) }));
vi.mock('@react-native-community/netinfo', () => ({ default: {} }));
vi.stubGlobal('WebSocket', WebSocket);

Object.assign(settings, { url: local().url, key: local().key });

function apiOf({ session }) {
  tokens.set(session.user.id, session.access_token);
  return createApi(session.user.id);
}

test('40 fault schedules lose, double and reorder nothing on the real server', async () => {
  const program = await newProgram();
  const people = [await program.join(), await program.join()];

  async function account(person) {
    const deliverable = await program.deliverable({ owner_id: person.seat });
    const assertion = await program.assertion({ assignee_ids: [person.seat] }, await program.milestone());
    return {
      userId: person.session.user.id,
      ids: { deliverable, assertion, program: program.id, seat: person.seat },
      ...apiOf(person),
      async colleagueEdits() {
        const { version } = (await program.lead.read('deliverable', { target: deliverable })).deliverable;
        return (
          await program.lead.attempt(edit('deliverable', deliverable, { result: `colleague ${version}` }, version))
        ).ok;
      },
      async applied() {
        const rows = await sql`
          select new_value as text, at from change_logs
          where history_id in (${deliverable}, ${assertion}) and field in ('result', 'comment') and new_value <> ''
          union all select body, created_at from comments where parent_id = ${deliverable} order by at`;
        return rows.map(({ text }) => text);
      },
    };
  }

  let sent = 0;
  for (let seed = 1; seed <= rounds(40); seed++)
    sent += (await runSchedule(seed, await Promise.all(people.map(account)))).applied;
  expect(sent).toBeGreaterThan(rounds(120));
}, 600_000);

async function rowsOf({ milestone, deliverable, decision, assertion }) {
  const items = sql([deliverable, decision, assertion]);
  const [{ rows }] = await sql`select json_build_object(
    'deliverables', array(select r from deliverables r where id = ${deliverable}),
    'decisions', array(select r from decisions r where id = ${decision}),
    'approvals', array(select r from approvals r where item_id in ${items} order by id),
    'comments', array(select r from comments r where parent_id in ${items} order by id),
    'assertions', array(select r from assertions r where milestone_id = ${milestone} order by id),
    'assessments', array(select r from assessments r where milestone_id = ${milestone} order by id)) as rows`;
  return rows;
}

test('in 50 schedules of a team on the real server, nothing goes unseen and the app tells the truth', async () => {
  const program = await newProgram();
  const { lead } = program;
  const people = [lead, ...(await Promise.all(NAMES.slice(1).map((name) => program.join(name))))];
  const byName = (make) => Object.fromEntries(people.map((person, index) => [NAMES[index], make(person)]));
  const [seats, apis, reads] = [byName(({ seat }) => seat), byName(apiOf), byName(({ read }) => read)];

  async function history(kind, target, after = undefined) {
    const { rows, next } = await lead.read('history', { kind, target, after });
    return [...rows.flatMap(({ changes }) => changes), ...(next ? await history(kind, target, next) : [])];
  }

  const tally = {};
  for (let seed = 1; seed <= rounds(50); seed++) {
    const ids = await newItems(lead.run, program.id, seats);
    const calls = {
      send: (name, work) => apis[name].send(work),
      settle: (name, id) => apis[name].settle(id),
      read: (name, kind, target) => reads[name](kind, { target }),
    };
    await runTeamSchedule(seed, { seats, ids, history, rows: () => rowsOf(ids), ...calls }, tally);
  }
  expect(HAZARDS.filter((name) => tally[name]).length).toBeGreaterThanOrEqual(rounds(HAZARDS.length));
}, 600_000);
