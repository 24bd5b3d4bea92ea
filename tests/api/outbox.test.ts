// The fault schedules again, through the app's own API client to the real function and database.
import { expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { local } from '@/dev/localSupabase';
import { createApi } from '@/lib/api';
import { settings } from '@/lib/settings';
import { runSchedule } from '../support/faultSchedule';
import { edit, newProgram, rounds, sql } from '../support/world';

const tokens = vi.hoisted(() => new Map());
vi.mock('@/lib/auth/session', () => ({ liveToken: async (userId) => tokens.get(userId) }));
vi.mock('@react-native-community/netinfo', () => ({ default: {} }));
vi.stubGlobal('WebSocket', WebSocket);

test('100 fault schedules lose, double and reorder nothing on the real server', async () => {
  Object.assign(settings, { url: local().url, key: local().key });
  const program = await newProgram();
  const people = [await program.join(), await program.join()];

  async function account(person) {
    const userId = person.session.user.id;
    tokens.set(userId, person.session.access_token);
    const deliverable = await program.deliverable({ owner_id: person.seat });
    const assertion = await program.assertion({ assignee_ids: [person.seat] }, await program.milestone());
    return {
      userId,
      ids: { deliverable, assertion, program: program.id, seat: person.seat },
      ...createApi(userId),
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
  for (let seed = 1; seed <= rounds(100); seed++)
    sent += (await runSchedule(seed, await Promise.all(people.map(account)))).applied;
  expect(sent).toBeGreaterThan(rounds(400));
}, 600_000);
