// A database that 0.1.0 wrote, after every later migration. tests/upgrade/README.md tells its story.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { happeningsIn } from '@/lib/history';
import { mySeat } from '@/lib/reads/assertion';
import { gateOf } from '@/lib/reads/milestone';
import { edit, rating, verdict } from '../support/world';
import { idOf, MIGRATIONS, QUEUE, TABLES } from '../upgrade/release';
import { startUpgraded } from '../upgrade/server';

test('the released migrations are byte for byte those of 0.1.0, and every other comes after them', () => {
  const checksum = (name) =>
    createHash('sha256')
      .update(readFileSync(`supabase/migrations/${name}`))
      .digest('hex');
  const first = readdirSync('supabase/migrations').sort().slice(0, Object.keys(MIGRATIONS).length);
  expect(Object.fromEntries(first.map((name) => [name, checksum(name)]))).toEqual(MIGRATIONS);
});

let server, lena, dana, sam, cleo, rita, max;

beforeAll(async () => {
  server = await startUpgraded();
  return server.stop;
});

beforeAll(async () => {
  [lena, dana, sam, cleo, rita, max] = await Promise.all(
    ['lena', 'dana', 'sam', 'cleo.marsh', 'rita', 'max'].map(server.signIn),
  );
});

const read = (name, words, reader = lena, args = {}) => reader.read(name, { target: idOf(words), ...args });
const line = (...parts) => parts.filter(Boolean).join(' | ');
const score = ({ state, readiness_pct }) => `${state} ${readiness_pct}%`;
const gates = async () =>
  (await read('overview', 'ERP Rollout')).milestones.map((gate) => line(gate.name, score(gate)));

async function ratings(gate) {
  const { placed, people } = gateOf(await read('milestone', gate));
  return placed
    .map(({ assertion, seat, changed }) =>
      line(
        assertion.statement,
        people[seat.membership_id].name,
        seat.value,
        seat.comment,
        changed && 'changed since rated',
      ),
    )
    .sort();
}

async function records(gate) {
  const { records } = await read('milestone', gate);
  const told = records.map(async (record) => [
    line(record.action, record.by, score(record), record.reason),
    ...(await lena.read('gate_record', { target: record.id })).answers
      .flatMap(({ statement, seats }) =>
        seats.map((seat) => line(seat.rated_on?.statement ?? statement, seat.person.name, seat.value, seat.comment)),
      )
      .sort(),
  ]);
  return (await Promise.all(told)).flat();
}

/** The item's status, then its approvers. */
async function verdicts(words, kind = 'deliverable', reader = lena) {
  const { [kind]: item, approvals, people } = await read(kind, words, reader);
  return [
    item.status,
    ...approvals.map((seat) => line(people[seat.approver_id].name, seat.verdict, seat.comment)).sort(),
  ];
}

async function history(title, kind = 'deliverable') {
  const { rows, people } = await read('history', title, lena, { kind });
  return rows
    .flatMap((save) => happeningsIn(save, people))
    .map(({ headline, about, fields = [], notes = [] }) =>
      line(headline, about !== title && about, ...fields.map((change) => change.after), ...notes),
    );
}

describe('what 0.1.0 stored', () => {
  test('no row is lost', async () => {
    const { 'public.notifications': notices, ...others } = TABLES;
    // Unread ones merge, and those of a deleted item go.
    const grouped = await server.sql`select user_id || kind || unnest(item_ids) from notifications`.values();
    const items = Object.values(others).flatMap((rows) => (rows[0].version ? rows.map(({ id }) => id) : []));
    expect(grouped.flat().sort()).toEqual(
      notices
        .filter(({ item_id }) => items.includes(item_id))
        .map((row) => row.user_id + row.kind + row.item_id)
        .sort(),
    );
    for (const [table, rows] of Object.entries(others)) {
      const key = 'id' in rows[0] ? 'id' : 'token';
      const kept = await server.sql`select ${server.sql(key)}::text from ${server.sql(table)}`.values();
      expect(kept.flat(), table).toEqual(expect.arrayContaining(rows.map((row) => String(row[key]))));
    }
  });

  test('gates keep their scores, and records the answers of their day', async () => {
    expect(await gates()).toEqual(['Design | Passed 100%', 'Pilot | NotReady 50%', 'Go-live | NotReady 78%']);
    expect(await records('Design')).toEqual([
      'passed | Lena Ortiz | Ready 100% | Agreed at the design review.',
      'The design is drafted | Rita Moss | Ready | Read it twice.',
      'The design is signed | Sam Okafor | Ready',
    ]);
    expect(await records('Pilot')).toEqual([
      'reopened | Lena Ortiz | NotReady 25% | A third outage.',
      'passed | Lena Ortiz | NotReady 25% | The sponsor accepts the risk.',
      'The pilot site is stable | Olga Berg | NotReady | Invoices do not print.',
      'The pilot site is stable | Sam Okafor | Concerns | Two outages last week.',
    ]);
  });

  test('ratings keep their authors, comments and marks', async () => {
    expect(await ratings('Go-live')).toEqual([
      'Balances reconcile | Cleo Marsh | Concerns | The conversion is late.',
      'Balances reconcile | Dana Kim',
      'Balances reconcile | Sam Okafor | Ready | changed since rated',
      'Day shift is trained | Rita Moss | Ready',
      'Day shift is trained | Sam Okafor | Ready | All 40 attended.',
      'Interfaces are tested | Sam Okafor | Ready',
      'Night shift is trained | Dana Kim',
      'Night shift is trained | Gus Hale',
      'Night shift is trained | ivan@upgrade.example',
      'Security is reviewed | Sam Okafor | Ready',
      'Support is staffed | Cleo Marsh | Ready | changed since rated',
      'Support is staffed | Gus Hale | Ready',
      'The cutover is rehearsed | Cleo Marsh | Concerns | Only once.',
      'The cutover is rehearsed | Sam Okafor | Ready | changed since rated',
    ]);
  });

  test.each([
    ['Blueprint', 'Approved', 'Rita Moss | Approved | Finance is covered.', 'Sam Okafor | Approved'],
    ['Data cleansing', 'Rejected', 'Olga Berg | Rejected | Credit notes are missing.', 'Sam Okafor | Approved'],
    ['Runbook', 'InProgress', 'Dana Kim | Pending', 'Olga Berg | Pending'],
    ['Role matrix', 'NotStarted', 'Sam Okafor | Pending'],
    ['Training material', 'Approved', 'Sam Okafor | Approved | The outline will do.'],
  ])('%s keeps its status and verdicts', async (title, ...expected) => {
    expect(await verdicts(title)).toEqual(expected);
  });

  test.each([
    ['Classroom or remote?', 'Remote', '2027-01-09'],
    ['Which cutover weekend?', 'Last', '2026-12-15'],
  ])('“%s” keeps its choice and date', async (question, chosen_option, decision_date) => {
    expect((await read('decision', question)).decision).toMatchObject({
      status: 'Approved',
      chosen_option,
      decision_date,
    });
  });

  test('history tells of the rejections that were reset and dropped', async () => {
    expect(await history('Runbook')).toEqual([
      'Cleo Marsh changed this deliverable | InProgress | Rollback steps added. | Reset to Pending: Olga Berg.',
      'Olga Berg rejected | Rejected | “There is no way back.”',
      expect.stringMatching(/^Lena Ortiz added this deliverable/),
    ]);
    expect(await history('Role matrix')).toEqual([
      expect.stringMatching(/^Lena Ortiz set aside a rejection/),
      'Lena Ortiz changed this deliverable | NotStarted | Dropped as approver: Olga Berg. | Reset to Pending: Sam Okafor.',
      'Olga Berg rejected | Rejected | “Buyers can pay their own orders.”',
      'Sam Okafor approved',
      expect.stringMatching(/^Lena Ortiz added this deliverable/),
    ]);
  });

  test('history has every rating with its comment, on the words of its day', async () => {
    expect((await history('Users are trained', 'assertion')).filter((told) => told.startsWith('Sam')))
      .toMatchInlineSnapshot(`
      [
        "Sam Okafor: Concerns → Ready | Day shift is trained | “All 40 attended.”",
        "Sam Okafor: Not ready → Concerns | Day shift is trained | “A trainer, but no room.”",
        "Sam Okafor: Not ready | Day shift is trained | “A trainer, but no room.”",
        "Sam Okafor: Not ready | Day shift is trained | “No trainer is booked.”",
      ]
    `);
    expect((await history('Design', 'milestone')).slice(0, 4)).toMatchInlineSnapshot(`
      [
        "Passed at 100% | Agreed at the design review.",
        "Sam Okafor: Ready | The design is signed",
        "Lena Ortiz changed an assertion | The design is signed",
        "Rita Moss: Ready | The design is drafted | “Read it twice.”",
      ]
    `);
  });

  test('objections and rejections that were dropped count as set aside, and a reset one keeps its comment', async () => {
    const { set_aside } = await read('milestone', 'Go-live');
    expect(set_aside.map(({ title, author, value, comment, by }) => line(title, author, value, comment, by)).sort())
      .toMatchInlineSnapshot(`
      [
        "Role matrix | Olga Berg | Rejected | Buyers can pay their own orders. | Lena Ortiz",
        "Security is reviewed | Olga Berg | NotReady | Two findings are open. | Lena Ortiz",
      ]
    `);
    expect((await read('deliverable', 'Runbook')).approvals.flatMap((seat) => seat.last_verdict ?? [])).toMatchObject([
      { verdict: 'Rejected', comment: 'There is no way back.' },
    ]);
  });

  test('a rating on a deleted sub-assertion is in its gate’s history', async () => {
    const titles = [];
    for (let after; after !== null;) {
      const page = await read('history', 'Go-live', lena, { kind: 'milestone', after });
      titles.push(
        ...page.rows.flatMap(({ changes }) =>
          changes.filter(({ field }) => field === 'value').map(({ title }) => title),
        ),
      );
      after = page.next;
    }
    expect(titles).toContain('The warehouse is equipped');
  });

  test('A2, A6: a deleted account has left, and a changed address is followed', async () => {
    const { members } = await read('members', 'ERP Rollout');
    const active = members.filter(({ status }) => status === 'active');
    expect(active.map(({ name }) => name)).not.toContain('Gus Hale');
    expect(active.map(({ email }) => email)).toContain('cleo.marsh@upgrade.example');
    const { rows } = await read('worklist', 'ERP Rollout', lena, { list: 'unassigned' });
    expect(rows.map(({ title }) => title).sort()).toEqual(['Legacy archive', 'Load', 'Night shift is trained']);
  });

  test('the trend starts with the upgrade, and only a date that approval filled goes with it', async () => {
    expect((await read('milestone', 'Go-live')).trend).toMatchObject([{ readiness_pct: 78 }]);
    const filled = async (question) => (await read('decision', question)).decision.dated_by_approval;
    expect([await filled('Classroom or remote?'), await filled('Which cutover weekend?')]).toEqual([true, false]);
  });

  test('a commitment keeps its dates, progress and activities', async () => {
    expect(await read('deliverable', 'Mock conversion')).toMatchObject({
      deliverable: { baseline_date: '2027-01-20', target_date: '2027-02-10', pct_complete: 30 },
      activities: [{ name: 'Extract', status: 'InProgress' }, { name: 'Load' }],
      evidence_for: [{ statement: 'Balances reconcile' }],
    });
  });

  test.each([
    [
      'Mock conversion',
      'deliverable',
      'Gus Hale | They are in the extract.',
      'Rita Moss | Include the closed ledgers.',
    ],
    ['Users are trained', 'assertion', 'Sam Okafor | Do temps count?'],
    ['Classroom or remote?', 'decision', 'Cleo Marsh | Record the sessions.'],
  ])('“%s” keeps its comments, with the names of their authors', async (words, kind, ...expected) => {
    const { rows, people } = await read('comments', words, lena, { kind });
    expect(rows.map(({ membership_id, body }) => line(people[membership_id].name, body))).toEqual(expected);
  });

  test('members keep their work and notifications, the invitation stands, and the removed member stays out', async () => {
    const titles = ({ rows }) => rows.map(({ title }) => title).sort();
    expect(titles((await dana.read('my_work')).assessments)).toEqual(['Balances reconcile', 'Night shift is trained']);
    const { rows } = await sam.read('notifications');
    expect(rows).toContainEqual(expect.objectContaining({ kind: 'assignment', title: 'Go-live', count: 5 }));
    expect(titles({ rows: rows.filter((row) => row.read_at) })).toEqual(['Blueprint']);
    expect((await read('members', 'ERP Rollout')).members).toContainEqual(
      expect.objectContaining({ email: 'ivan@upgrade.example', status: 'invited' }),
    );
    expect(await read('overview', 'ERP Rollout', rita)).toBeNull();
  });
});

describe('commands on what 0.1.0 stored', () => {
  test('a command that 0.1.0 took is answered again, and not run again', async () => {
    const { work } = QUEUE.find(({ about }) => about.title === 'Site survey');
    const before = await read('deliverable', 'Site survey');
    expect(await dana.run(work, work.id)).toMatchObject({ version: before.deliverable.version });
    expect(await read('deliverable', 'Site survey')).toEqual(before);
  });

  test('rating again clears the mark and moves the score', async () => {
    const data = await read('assertion', 'Balances reconcile', sam);
    const [assertion] = data.assertions;
    await sam.run(rating(assertion.id, 'NotReady', mySeat(data, assertion.id).version, assertion.basis_revision));
    expect(await ratings('Go-live')).toContain('Balances reconcile | Sam Okafor | NotReady | Balances differ.');
    expect(await gates()).toContain('Go-live | NotReady 72%');
  });

  test('a rating that 0.1.0 queued is marked by the setbacks that it had not seen', async () => {
    const { work } = QUEUE.find((entry) => entry.work.type === 'assertion.rate');
    const mine = async () => (await ratings('Go-live')).find((told) => told.startsWith('Balances reconcile | Dana'));
    const { version } = await dana.run(work, work.id);
    expect(await mine()).not.toContain('changed since rated');
    const { id: _id, ...again } = work;
    await dana.run({ ...again, version, seen: { statement: 1, evidence: { [idOf('Mock conversion')]: 0 } } });
    expect(await mine()).toContain('changed since rated');
  });

  test('A3: a rating that claimed a made-up version is marked by the next rewording', async () => {
    await lena.run(edit('assertion', idOf('Interfaces are tested'), { statement: 'All interfaces are tested' }));
    expect(await ratings('Go-live')).toContain('All interfaces are tested | Sam Okafor | Ready | changed since rated');
  });

  test('an edit and an approval go on top of the old history', async () => {
    const { id, version } = (await read('deliverable', 'Role matrix')).deliverable;
    const before = await history('Role matrix');
    const edited = await cleo.run(edit('deliverable', id, { actual_effort_h: 4 }, version));
    await sam.run(verdict(id, 'Approved', edited.version));
    expect(await history('Role matrix')).toEqual([
      'Sam Okafor approved | Approved',
      'Cleo Marsh changed this deliverable | 4',
      ...before,
    ]);
  });

  test('a passed gate is frozen until it is reopened, and then keeps its record', async () => {
    const before = await records('Design');
    expect((await lena.attempt(rating(idOf('The design is signed')))).refusal.kind).toBe('frozen');
    await lena.run({ type: 'milestone.reopen', target: idOf('Design'), reason: 'The scope grew.' });
    expect(await records('Design')).toEqual(['reopened | Lena Ortiz | Ready 100% | The scope grew.', ...before]);
  });

  test('A1: the decision that has the id of another program’s deliverable neither shows nor changes it', async () => {
    const before = await read('deliverable', 'Blueprint');
    expect(await verdicts('Lease or buy?', 'decision', max)).toEqual(['Proposed', 'Max Frey | Pending']);
    await max.run(edit('decision', idOf('Blueprint'), { approver_ids: [] }));
    expect(await read('deliverable', 'Blueprint')).toEqual(before);
  });
});
